import { type CoachLine, COUNTDOWN_SEC, createCountLines, createTimedLine } from './coachLine';
import { estimateSpeechSec } from './speechDuration';
import type { Language } from '../localization/language';
import type { MoveSchedule, ScheduledCue } from '../movement/moveSchedule';
import { getDisplayedSide, type Side, SIDES } from '../movement/moveTiming';
import { clampToRange, removeFloatingPointError } from '../numbers/arithmetic';

/** The share of a cue's motion that may pass before the cue is left for a later repetition. */
const MAX_DELAY_RATIO = 0.5;
/** The same for the first repetition, whose cues wait for the move's name. */
const MAX_OPENING_DELAY_RATIO = 0.8;
/** The longest silence after the name while the coach waits for a repetition to start. */
const MAX_OPENING_WAIT_SEC = 4;
/** How far outside its motion a cue may start when it would otherwise never be spoken. */
export const MAX_CUE_SHIFT_SEC = 1.5;

export type MoveScriptInput = {
  schedule: MoveSchedule;
  language: Language;
  mirrored: boolean;
  /** How often each cue is spoken on each side before the coach falls silent. */
  maxCueRepeatCount: number;
  name: string;
  halfwayText: string;
  sideChangeText: string;
  countWords: readonly string[];
  getCueText: (cueIndex: number, side: Side) => string;
};

/** A cue is current from `startSec` until the next cue starts at `endSec`. */
export type ScriptCue = ScheduledCue & {
  /** Differs from `cueIndex` when a repetition uses one cue at several poses. */
  indexInRepetition: number;
  text: string;
  endSec: number;
  speechSec: number;
};

export type CoachScript = { lines: readonly CoachLine[]; cues: readonly ScriptCue[] };

function createScriptCues({
  schedule,
  language,
  mirrored,
  getCueText,
}: MoveScriptInput): ScriptCue[] {
  return schedule.cues.map((cue, index) => ({
    ...cue,
    indexInRepetition:
      index - schedule.cues.findIndex((other) => other.repetitionIndex === cue.repetitionIndex),
    text: getCueText(cue.cueIndex, getDisplayedSide(cue.side, mirrored)),
    endSec: schedule.cues[index + 1]?.startSec ?? schedule.durationSec,
    // The longer side counts, so that mirroring changes the words and never the timing.
    speechSec: Math.max(
      ...SIDES.map((side) => estimateSpeechSec(getCueText(cue.cueIndex, side), language)),
    ),
  }));
}

function isSameCue(first: ScriptCue, second: ScriptCue): boolean {
  return first.indexInRepetition === second.indexInRepetition && first.side === second.side;
}

/** Round-robin order spreads the cues over later repetitions when one is too short for all. */
function isLeastSpoken(cue: ScriptCue, cues: ScriptCue[], spokenCues: ScriptCue[]): boolean {
  const countSpoken = ({ indexInRepetition }: ScriptCue): number =>
    spokenCues.filter((spokenCue) => spokenCue.indexInRepetition === indexInRepetition).length;
  return countSpoken(cue) === Math.min(...cues.map(countSpoken));
}

function isLastOccurrence(cue: ScriptCue, cues: ScriptCue[]): boolean {
  return cues.findLast((other) => isSameCue(other, cue)) === cue;
}

function getLatestStartSec(cue: ScriptCue): number {
  const delayRatio = cue.repetitionIndex === 0 ? MAX_OPENING_DELAY_RATIO : MAX_DELAY_RATIO;
  return cue.startSec + delayRatio * (cue.endSec - cue.startSec);
}

/** When the name outlasts the first cue of a quick move, cueing starts with the next repetition. */
function getFirstCueSec(cues: ScriptCue[], nameEndSec: number): number {
  const openingCue = cues.find((cue) => cue.cueIndex === 0 && getLatestStartSec(cue) > nameEndSec);
  return openingCue && openingCue.startSec - nameEndSec <= MAX_OPENING_WAIT_SEC
    ? openingCue.startSec
    : 0;
}

/** Decides what the coach says during one move. By their estimates, no two lines overlap. */
export function createMoveScript(input: MoveScriptInput): CoachScript {
  const { durationSec, sideChangeSec } = input.schedule;
  const halfwaySec = durationSec / 2;
  const countStartSec = durationSec - COUNTDOWN_SEC;
  const cues = createScriptCues(input);
  const spokenCues: ScriptCue[] = [];
  const lines: CoachLine[] = [];

  function getStartSec(earliestSec: number): number {
    return Math.max(earliestSec, lines.at(-1)?.endSec ?? 0);
  }

  function addAnnouncement(kind: CoachLine['kind'], text: string, earliestSec: number): void {
    const speechSec = estimateSpeechSec(text, input.language);
    lines.push(createTimedLine(kind, text, getStartSec(earliestSec), speechSec));
  }

  function addCue(cue: ScriptCue, startSec: number): void {
    lines.push(createTimedLine('cue', cue.text, startSec, cue.speechSec));
    spokenCues.push(cue);
  }

  /** Starts early to end before the count and, where that is not enough, displaces count words. */
  function addRequiredCue(cue: ScriptCue): void {
    const preferredStartSec = clampToRange(countStartSec - cue.speechSec, {
      min: cue.startSec - MAX_CUE_SHIFT_SEC,
      max: cue.startSec,
    });
    const startSec = getStartSec(preferredStartSec);
    const isLate = startSec >= cue.endSec + MAX_CUE_SHIFT_SEC;
    if (!isLate && startSec + cue.speechSec <= durationSec) addCue(cue, startSec);
  }

  function addOptionalCue(cue: ScriptCue): void {
    const startSec = getStartSec(cue.startSec);
    const isLate = startSec >= getLatestStartSec(cue);
    if (!isLate && startSec + cue.speechSec <= countStartSec) addCue(cue, startSec);
  }

  function addCueIfDue(cue: ScriptCue): void {
    const repeatCount = spokenCues.filter((spokenCue) => isSameCue(spokenCue, cue)).length;
    if (repeatCount === 0 && isLastOccurrence(cue, cues)) {
      addRequiredCue(cue);
    } else if (repeatCount < input.maxCueRepeatCount && isLeastSpoken(cue, cues, spokenCues)) {
      addOptionalCue(cue);
    }
  }

  addAnnouncement('name', input.name, 0);
  const firstCueSec = getFirstCueSec(cues, getStartSec(0));
  cues
    .filter((cue) => cue.startSec >= firstCueSec && cue.startSec <= halfwaySec)
    .forEach(addCueIfDue);
  if (sideChangeSec === null) addAnnouncement('halfway', input.halfwayText, halfwaySec);
  else addAnnouncement('sideChange', input.sideChangeText, sideChangeSec);
  cues.filter((cue) => cue.startSec > halfwaySec).forEach(addCueIfDue);

  const speechEndSec = removeFloatingPointError(getStartSec(0));
  const countLines = createCountLines(input.countWords, durationSec);
  return { lines: [...lines, ...countLines.filter((line) => line.startSec >= speechEndSec)], cues };
}
