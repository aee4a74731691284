import { type CoachLine, createCountLines } from './coachLine';
import { estimateSpeechSec } from './speechDuration';
import type { Language } from '../localization/language';

/** Lets the chime that ends a move ring before the coach speaks. */
const FIRST_LINE_SEC = 0.5;

type RestScriptInput = {
  /** In speaking order. One that would outlast the rest is omitted. */
  instructions: readonly string[];
  countWords: readonly string[];
  durationSec: number;
  language: Language;
};

/** The lines of a rest or the lead-in. The count is spoken only if all of it fits after the instructions. */
export function createRestScript(input: RestScriptInput): CoachLine[] {
  const lines: CoachLine[] = [];
  let startSec = FIRST_LINE_SEC;
  for (const text of input.instructions) {
    const speechSec = estimateSpeechSec(text, input.language);
    const latestStartSec = input.durationSec - speechSec;
    if (startSec > latestStartSec) continue;
    const endSec = startSec + speechSec;
    lines.push({ kind: 'instruction', text, startSec, latestStartSec, endSec });
    startSec = endSec;
  }
  const countLines = createCountLines(input.countWords, input.durationSec);
  const doesCountFit = countLines.every((line) => line.startSec >= startSec);
  return doesCountFit ? [...lines, ...countLines] : lines;
}
