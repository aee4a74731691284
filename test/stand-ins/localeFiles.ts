import { readFileSync } from 'node:fs';

import i18next from 'i18next';

import type { Language } from '@/domain/localization/language';
import { initializeLocalization } from '@/localization/initializeLocalization';

import { createRequireContext } from './requireContext';

export const localeFiles = createRequireContext('src/localization/locales', (filePath) =>
  JSON.parse(readFileSync(filePath, 'utf8')),
);

/** Loads `language` from the real locale files and returns a `t` that is fixed to it. */
export function loadTranslator(language: Language) {
  // Initializing again would discard the resources of the translators returned earlier.
  if (!i18next.isInitialized) initializeLocalization(localeFiles, language);
  void i18next.changeLanguage(language);
  return i18next.getFixedT(language);
}
