import { readFileSync } from 'node:fs';

import i18next from 'i18next';

import type { Language } from '@/domain/language';
import { initializeLocalization } from '@/localization/initializeLocalization';

import { createRequireContext } from './requireContext';

export const localeFiles = createRequireContext('src/localization/locales', (filePath) =>
  JSON.parse(readFileSync(filePath, 'utf8')),
);

/** Initializes i18next from the real locale files and returns its `t` for `language`. */
export function loadTranslator(language: Language) {
  initializeLocalization(localeFiles, language);
  return i18next.getFixedT(language);
}
