import { readTranslations } from '@/localization/initializeLocalization';

import { localeFiles } from '../../stand-ins/localeFiles';

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node: unknown, keyPath: string[]): [string, string][] {
  if (typeof node === 'string') return [[keyPath.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenEntries(child, [...keyPath, key]),
  );
}

/** Every text of `language`, by its full key. */
export function readTextByKey(language: string) {
  return new Map(flattenEntries(readTranslations(localeFiles, language), []));
}
