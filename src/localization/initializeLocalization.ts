// Hermes lacks Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import i18next, { type BackendModule, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, type Language } from '@/domain/localization/language';

/** A `require.context` over `locales/`, whose paths have the form `./<language>/<name>.json`. */
export type LocaleFiles = { keys(): string[]; (path: string): ResourceKey };

/** Evaluates only the files of `language`. */
export function readTranslations(
  localeFiles: LocaleFiles,
  language: string,
): Record<string, ResourceKey> {
  const pathPrefix = `./${language}/`;
  return Object.fromEntries(
    localeFiles
      .keys()
      .filter((path) => path.startsWith(pathPrefix))
      .map((path) => [path.slice(pathPrefix.length, -'.json'.length), localeFiles(path)]),
  );
}

/** The backend is synchronous, so this call and `i18next.changeLanguage` take effect at once. */
export function initializeLocalization(localeFiles: LocaleFiles, initialLanguage: Language): void {
  const backend: BackendModule = {
    type: 'backend',
    init: () => undefined,
    read: (language, _namespace, callback) =>
      callback(null, readTranslations(localeFiles, language)),
  };

  void i18next
    .use(backend)
    .use(initReactI18next)
    .init({
      lng: initialLanguage,
      fallbackLng: FALLBACK_LANGUAGE,
      initAsync: false,
      // React Native renders strings as text, so HTML escaping would only corrupt them.
      interpolation: { escapeValue: false },
    });
}
