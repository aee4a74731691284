import i18next from 'i18next';
import { expect, test, vi } from 'vitest';

import { initializeLocalization } from '@/localization/initializeLocalization';

function createLocaleFiles() {
  const contentByPath: Record<string, object> = {
    './en/common.json': { back: 'Back', save: 'Save {{name}}' },
    './de/common.json': { back: 'Zurück' },
    './fr/common.json': { back: 'Retour' },
  };
  const readFile = vi.fn((path: string) => contentByPath[path]!);
  return Object.assign(readFile, { keys: () => Object.keys(contentByPath) });
}

test('a missing key falls back to English', () => {
  initializeLocalization(createLocaleFiles(), 'de');

  expect([i18next.t('common.back'), i18next.t('common.save', { name: 'it' })]).toEqual([
    'Zurück',
    'Save it',
  ]);
});

test('only the current language and English are loaded', () => {
  const localeFiles = createLocaleFiles();

  initializeLocalization(localeFiles, 'de');

  expect(localeFiles.mock.calls.flat().sort()).toEqual(['./de/common.json', './en/common.json']);
});

test('a change of language applies synchronously', () => {
  initializeLocalization(createLocaleFiles(), 'en');

  void i18next.changeLanguage('fr');

  expect(i18next.t('common.back')).toBe('Retour');
});

test.each(['<b>&</b>', '{{name}}', '$t(common.back)', '$& $1'])(
  'the interpolated value %s stays text',
  (name) => {
    initializeLocalization(createLocaleFiles(), 'en');

    expect(i18next.t('common.save', { name })).toBe(`Save ${name}`);
  },
);

test.each(['{{count, number}}', '{{other}}', '{{- other}}', '{{', '$t(common.back'])(
  'the interpolated value %s stays text before and after other placeholders',
  (name) => {
    initializeLocalization(createLocaleFiles(), 'en');
    const defaultValue = '{{name}} ({{count, number}} {{other}}) {{name}}';

    const text = i18next.t('missingKey', { defaultValue, name, count: 1200, other: 'kcal' });

    expect(text).toBe(`${name} (1,200 kcal) ${name}`);
  },
);
