export const COUNTDOWN_SEC = 3;

/** How long a timed line may wait for a late tick or a slow voice before it is dropped. */
const MAX_SPEECH_DELAY_SEC = 0.75;

/** One utterance of the coach. Times are seconds since the start of the phase. */
export type CoachLine = {
  kind: 'name' | 'cue' | 'halfway' | 'sideChange' | 'count' | 'instruction';
  text: string;
  startSec: number;
  /** A line that has not started by this time is dropped. */
  latestStartSec: number;
  /** An estimate. */
  endSec: number;
};

export function createTimedLine(
  kind: CoachLine['kind'],
  text: string,
  startSec: number,
  speechSec: number,
): CoachLine {
  const latestStartSec = startSec + MAX_SPEECH_DELAY_SEC;
  return { kind, text, startSec, latestStartSec, endSec: startSec + speechSec };
}

/** One word of `countWords` on each of the last seconds of a phase. */
export function createCountLines(countWords: readonly string[], durationSec: number): CoachLine[] {
  return countWords.map((word, index) =>
    createTimedLine('count', word, durationSec - COUNTDOWN_SEC + index, 1),
  );
}

/** The first line after `lastLine` whose start window contains `elapsedSec`. */
export function findDueLine(
  lines: readonly CoachLine[],
  elapsedSec: number,
  lastLine: CoachLine | undefined,
): CoachLine | undefined {
  return lines.find(
    ({ startSec, latestStartSec }) =>
      startSec > (lastLine?.startSec ?? -Infinity) &&
      startSec <= elapsedSec &&
      elapsedSec <= latestStartSec,
  );
}

/** Whether `line` may cut off `activeLine` when the voice is slower than estimated. */
export function canInterrupt(line: CoachLine, activeLine: CoachLine): boolean {
  if (line.kind === 'count') return activeLine.kind !== 'instruction';
  return line.kind === 'sideChange' && activeLine.kind === 'cue';
}
