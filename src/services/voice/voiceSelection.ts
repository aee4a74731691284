import { findLanguage, type Language } from '@/domain/localization/language';

export type InstalledVoice = {
  identifier: string;
  /** A BCP 47 tag. */
  language: string;
  /** Reported by browsers only. */
  localService?: boolean;
};

const DEFAULT_VOICE_TAGS: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
  it: 'it-IT',
  pt: 'pt-BR',
  ru: 'ru-RU',
  ja: 'ja-JP',
  ko: 'ko-KR',
  zh: 'zh-CN',
};

// Android does not flag online voices. Google's identifiers end in `-local` or `-network`.
function isOnlineVoice(voice: InstalledVoice): boolean {
  return voice.localService === false || voice.identifier.endsWith('-network');
}

/** Prefers the accent of `deviceLanguageTags`, then the language's default accent, then any. */
export function selectOfflineVoice(
  voices: readonly InstalledVoice[],
  language: Language,
  deviceLanguageTags: readonly string[],
): InstalledVoice | undefined {
  const usableVoices = voices.filter(
    (voice) => findLanguage(voice.language) === language && !isOnlineVoice(voice),
  );
  const candidates =
    [...deviceLanguageTags, DEFAULT_VOICE_TAGS[language]]
      .map((tag) => usableVoices.filter((voice) => voice.language === tag))
      .find((matches) => matches.length > 0) ?? usableVoices;

  return candidates.find((voice) => voice.identifier.endsWith('-local')) ?? candidates[0];
}
