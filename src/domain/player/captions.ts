import type { CoachLine } from './coachLine';
import type { CoachScript, ScriptCue } from './moveScript';

/** A cue that would be visible for less time after a spoken line is not captioned. */
const MIN_CAPTION_SEC = 1;

/** The name and the count need no caption: the heading and the ring show them. */
export function isCaptioned({ kind }: CoachLine): boolean {
  return kind !== 'name' && kind !== 'count';
}

function findCue({ cues }: CoachScript, elapsedSec: number): ScriptCue | undefined {
  return cues.findLast(({ startSec }) => startSec <= elapsedSec) ?? cues[0];
}

/** The words being spoken or, while the coach is silent, the teacher's current cue. */
export function getCaption(script: CoachScript, elapsedSec: number): string {
  const cue = findCue(script, elapsedSec);
  const line = script.lines.filter(isCaptioned).findLast(({ startSec }) => startSec <= elapsedSec);
  if (!cue) return '';
  if (!line) return cue.text;
  const isLineShown = elapsedSec < line.endSec || cue.endSec - line.endSec < MIN_CAPTION_SEC;
  return isLineShown ? line.text : cue.text;
}

/** The text of "halfway" or "change sides" while it is being spoken. */
export function findAnnouncement({ lines }: CoachScript, elapsedSec: number): string | undefined {
  const line = lines.find(({ kind }) => kind === 'halfway' || kind === 'sideChange');
  return line && line.startSec <= elapsedSec && elapsedSec < line.endSec ? line.text : undefined;
}

/** The distinct cues of the repetition under way, in order. */
export function listCurrentCueTexts(script: CoachScript, elapsedSec: number): string[] {
  const repetitionIndex = findCue(script, elapsedSec)?.repetitionIndex;
  const cues = script.cues.filter((cue) => cue.repetitionIndex === repetitionIndex);
  return [...new Set(cues.map(({ text }) => text))];
}

/**
 * The one of `instructions` that the coach has reached. If she has no time to say them all, they
 * share `durationSec` equally, so that each is still shown.
 */
export function getInstructionCaption(
  instructions: readonly string[],
  { lines }: CoachScript,
  elapsedSec: number,
  durationSec: number,
): string {
  const spokenLines = lines.filter(({ text }) => instructions.includes(text));
  const startTimesSec =
    spokenLines.length === instructions.length
      ? spokenLines.map(({ startSec }) => startSec)
      : instructions.map((_, index) => (index * durationSec) / instructions.length);
  const index = startTimesSec.findLastIndex((startSec) => startSec <= elapsedSec);
  return instructions[Math.max(index, 0)] ?? '';
}
