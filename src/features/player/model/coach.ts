import type { Language } from '@/domain/localization/language';
import { canInterrupt, type CoachLine, findDueLine } from '@/domain/player/coachLine';
import type { Voice } from '@/services/voice/voice';

type Coach = {
  prepareVoice(language: Language): Promise<void>;
  /** Call when a phase starts. */
  restartScript(): void;
  speakDueLine(lines: readonly CoachLine[], elapsedSec: number): void;
};

/** Speaks each line of a script at most once, and only within its start window. */
export function createCoach(voice: Voice): Coach {
  let isVoicePrepared = false;
  let lastLine: CoachLine | undefined;

  return {
    async prepareVoice(language) {
      await voice.prepare(language);
      isVoicePrepared = true;
    },

    restartScript() {
      lastLine = undefined;
    },

    speakDueLine(lines, elapsedSec) {
      const line = findDueLine(lines, elapsedSec, lastLine);
      if (!line || !isVoicePrepared) return;
      if (lastLine && voice.isSpeaking() && !canInterrupt(line, lastLine)) return;
      lastLine = line;
      voice.speak(line.text);
    },
  };
}
