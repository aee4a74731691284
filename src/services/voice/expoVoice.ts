import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync, speak, type SpeechOptions, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/domain/localization/language';

import { configureAudioMode } from '../audioMode';
import type { Voice } from './voice';
import { type InstalledVoice, selectOfflineVoice } from './voiceSelection';

export const VOICE_LIST_TIMEOUT_MS = 5000;

const SPEECH_RATE = 0.9;

function createVoiceOptions(voice: InstalledVoice, language: Language): SpeechOptions {
  // iOS lists novelty voices too. Given only a tag, it uses the system's voice for that tag.
  if (Platform.OS === 'ios') return { language: voice.language };
  // Android parses a whole tag such as `pt-BR` as the language code.
  return { language, voice: voice.identifier };
}

export function createExpoVoice(): Voice {
  let requestedLanguage: Language | undefined;
  const optionsByLanguage: Partial<Record<Language, SpeechOptions>> = {};
  let activeUtterance: symbol | undefined;

  async function loadVoice(language: Language): Promise<boolean> {
    const [voices] = await Promise.all([getAvailableVoicesAsync(), configureAudioMode()]);
    const deviceLanguageTags = getLocales().map((locale) => locale.languageTag);
    const voice = selectOfflineVoice(voices, language, deviceLanguageTags);
    optionsByLanguage[language] = voice && createVoiceOptions(voice, language);
    return voice !== undefined;
  }

  function stopSpeaking(): void {
    if (!activeUtterance) return;
    activeUtterance = undefined;
    stop().catch(() => undefined);
  }

  return {
    prepare(language) {
      requestedLanguage = language;
      // A list that arrives after the timeout still enables speech from then on.
      return new Promise((resolve) => {
        const timeoutId = setTimeout(() => resolve(false), VOICE_LIST_TIMEOUT_MS);
        loadVoice(language)
          .then(resolve, () => resolve(false))
          .finally(() => clearTimeout(timeoutId));
      });
    },

    speak(text) {
      stopSpeaking();
      const voiceOptions = requestedLanguage && optionsByLanguage[requestedLanguage];
      if (!voiceOptions) return;

      const utterance = Symbol(text);
      // An interrupted utterance reports its end after the next one has started.
      const handleEnd = (): void => {
        if (activeUtterance === utterance) activeUtterance = undefined;
      };
      activeUtterance = utterance;
      speak(text, {
        ...voiceOptions,
        rate: SPEECH_RATE,
        onDone: handleEnd,
        onStopped: handleEnd,
        onError: handleEnd,
      });
    },

    isSpeaking: () => activeUtterance !== undefined,
    stop: stopSpeaking,
  };
}
