import type { ParseKeys } from 'i18next';

/** A key that exists in the English locale files. */
export type TranslationKey = ParseKeys;
