import type { Language } from '../localization/language';

export type Token = { text: string; stem: string };

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ı: 'i',
  ł: 'l',
};

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

// Endings of number, gender and case, in normalized spelling. A stem keeps at least two letters.
const INFLECTION_SUFFIXES: Partial<Record<Language, RegExp>> = {
  en: /(?<=..)(?:ves?|f|s?(?:ies?|es?|s|y))$/,
  es: /(?<=..)(?:ces?|z|[aeo]s?|s)$/,
  fr: /(?<=..)(?:aux?|ale?s?|e+s?|s|x)$/,
  de: /(?<=..)(?:ern|e[mnrs]?|n|(?<=...)s)$/,
  it: /(?<=..)h?i?[aeio]$/,
  pt: /(?<=..)(?:aos?|[ao]es|is|l|ns|m|[aeo]s?|i|s)$/,
  ru: /(?<=..)(?:[ая]ми|[ое]го|[аяоеыи][мх]|[ое]в|[аяоеыиуюь]{1,2})$/,
  ko: new RegExp(`(?<=..)${'들'.normalize('NFD')}$`),
};

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Folds case, width, accents and kana script. Hangul stays decomposed, so a syllable that the
 * keyboard is still composing matches as a prefix.
 */
function normalizeText(text: string, language: Language): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[ßœæøıł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, convertToHiragana);
  // German also spells ä, ö and ü as ae, oe and ue.
  return language === 'de' ? foldedText.replace(/([aou])e/g, '$1') : foldedText;
}

function getStem(word: string, language: Language): string {
  const suffix = INFLECTION_SUFFIXES[language];
  const stem = suffix ? word.replace(suffix, '') : word;
  // Russian drops the vowel of these endings when it inflects: огурец, огурцы.
  return language === 'ru' ? stem.replace(/(?<=..)[ео]([цк])$/, '$1') : stem;
}

export function tokenizeText(text: string, language: Language): Token[] {
  return normalizeText(text, language)
    .split(/[\s\p{P}]+/u)
    .filter((word) => word !== '')
    .map((word) => ({ text: word, stem: getStem(word, language) }));
}
