import type common from './locales/en/common.json';

/** Each locale file is a top-level key of the single namespace. English defines the keys. */
type Translations = {
  common: typeof common;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
