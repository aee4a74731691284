import type { Language } from '@/domain/localization/language';

/** No method throws or rejects: without a usable voice, `speak` does nothing. */
export type Voice = {
  /** Selects an offline voice for `language`. Resolves to whether one exists. */
  prepare(language: Language): Promise<boolean>;
  /** Interrupts the current utterance; it never queues. */
  speak(text: string): void;
  isSpeaking(): boolean;
  stop(): void;
};
