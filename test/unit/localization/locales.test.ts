import { describe, expect, test } from 'vitest';

import { type Language, LANGUAGES } from '@/domain/localization/language';

import { PLURAL_SUFFIX_PATTERN, readTextByKey } from './translations';

const english = readTextByKey('en');

const SIDE_WORDS: Record<Language, [left: string, right: string]> = {
  en: ['\\bleft', '\\bright'],
  es: ['izquierd', 'derech'],
  fr: ['gauche', 'droit'],
  de: ['\\blink', '\\brecht'],
  it: ['sinistr', 'destr'],
  pt: ['esquerd', 'direit'],
  ru: ['лев', 'прав'],
  ja: ['左', '右'],
  ko: ['왼', '오른'],
  zh: ['左', '右'],
};

/** A translation shorter than this fraction of the English text has lost content. */
const MIN_LENGTH_RATIO: Partial<Record<Language, number>> = { ja: 0.33, ko: 0.38, zh: 0.24 };
const DEFAULT_MIN_LENGTH_RATIO = 0.85;

function listPlaceholders(text: string) {
  return [...(text.match(/\{\{.*?\}\}/g) ?? [])].sort();
}

function getEnglishText(key: string) {
  return english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
}

function listNamedSides(text: string, language: Language) {
  return ['left', 'right'].filter((_, index) =>
    RegExp(SIDE_WORDS[language][index]!, 'i').test(text),
  );
}

function getArticleLength(textByKey: Map<string, string>, titleKey: string) {
  const keyPrefix = titleKey.replace(/title$/, '');
  return [...textByKey]
    .filter(([key]) => key.startsWith(keyPrefix))
    .reduce((length, [, text]) => length + text.length, 0);
}

describe.each(LANGUAGES)('locale %s', (language) => {
  const textByKey = readTextByKey(language);
  const findKeys = (isFaulty: (key: string, text: string) => boolean) =>
    [...textByKey].filter(([key, text]) => isFaulty(key, text)).map(([key]) => key);

  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = new Set(
    [...english.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    ),
  );

  test('has a text for every key and plural category', () => {
    expect([...expectedKeys].filter((key) => !textByKey.get(key))).toEqual([]);
  });

  test('has no other key', () => {
    expect(findKeys((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test('keeps every placeholder', () => {
    const faultyKeys = findKeys(
      (key, text) => listPlaceholders(text).join() !== listPlaceholders(getEnglishText(key)).join(),
    );
    expect(faultyKeys).toEqual([]);
  });

  test('names in each move text the sides that English names', () => {
    const faultyKeys = findKeys(
      (key, text) =>
        /^moves\w+\..*\.(left|right)$/.test(key) &&
        listNamedSides(text, language).join() !== listNamedSides(getEnglishText(key), 'en').join(),
    );
    expect(faultyKeys).toEqual([]);
  });

  test('words each sided cue differently for left and right', () => {
    const faultyKeys = findKeys(
      (key, text) => key.endsWith('.left') && text === textByKey.get(key.replace(/left$/, 'right')),
    );
    expect(faultyKeys).toEqual([]);
  });

  test('gives each food its own name', () => {
    const names = findKeys((key) => key.startsWith('foods.')).map((key) => textByKey.get(key));
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  if (language === 'en') return;

  test('leaves no English sentence untranslated', () => {
    const isSentence = (text: string) => /([a-z]+ ){3}/i.test(text);
    expect(findKeys((key, text) => isSentence(text) && text === getEnglishText(key))).toEqual([]);
  });

  test('has each article at full length', () => {
    const minRatio = MIN_LENGTH_RATIO[language] ?? DEFAULT_MIN_LENGTH_RATIO;
    const faultyKeys = findKeys(
      (key) =>
        /^articles\..*\.title$/.test(key) &&
        getArticleLength(textByKey, key) < minRatio * getArticleLength(english, key),
    );
    expect(faultyKeys).toEqual([]);
  });
});
