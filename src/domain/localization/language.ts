export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'ru', 'ja', 'ko', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Returns the shipped language for a BCP 47 or POSIX tag, ignoring its script and region. */
export function findLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first shipped language in `languageTags`, which is ordered by preference. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE;
}
