import type { Language } from '../localization/language';

/** At a calm speaking rate. A Japanese letter is a mora; a Korean or Chinese one is a syllable. */
const LETTERS_PER_SEC: Record<Language, number> = {
  en: 12,
  es: 12.5,
  fr: 13.5,
  de: 13,
  it: 12.5,
  pt: 12,
  ru: 12,
  ja: 7,
  ko: 5.5,
  zh: 4.2,
};

const PAUSE_SEC = 0.25;
const LETTER_PATTERN = /[\p{L}\p{N}]/gu;
const KANJI_PATTERN = /[\u4e00-\u9fff]/g;
const INNER_PUNCTUATION_PATTERN = /[.,:;!?。、，：；！？](?!$)/g;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Includes a pause after each phrase. */
export function estimateSpeechSec(text: string, language: Language): number {
  // A kanji averages two morae.
  const extraMoraCount = language === 'ja' ? countMatches(text, KANJI_PATTERN) : 0;
  const letterCount = countMatches(text, LETTER_PATTERN) + extraMoraCount;
  const phraseCount = countMatches(text, INNER_PUNCTUATION_PATTERN) + 1;
  return letterCount / LETTERS_PER_SEC[language] + phraseCount * PAUSE_SEC;
}
