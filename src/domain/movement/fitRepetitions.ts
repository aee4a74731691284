import { getHoldSec, getMovingSec, type MoveTiming } from './moveTiming';
import type { Pace } from '../records/profile';

/** Seconds that each half of a sided move takes from the neutral stance to its first pose. */
export const SIDE_ENTRY_SEC = 2;
export const MIN_DURATION_SCALE = 1 / 1.2;
export const MAX_DURATION_SCALE = 1.25;

const MIN_SLOWER_DURATION_SCALE = 1.1;
const MIN_HOLD_SCALE = 0.25;
const ROUNDING_TOLERANCE = 1e-9;

export type Tempo = {
  /** Multiplies the duration of every transition. */
  durationScale: number;
  /** Multiplies the duration of every hold; never above 1. */
  holdScale: number;
};

export type RepetitionFit = Tempo & {
  /** Repetitions on each side; for a symmetric move, in total. */
  cycleCount: number;
};

function getSideCount({ pattern }: MoveTiming): number {
  return pattern === 'symmetric' ? 1 : 2;
}

function getEntrySec({ pattern }: MoveTiming): number {
  return pattern === 'sided' ? SIDE_ENTRY_SEC : 0;
}

/** The duration of a step that holds exactly `cycleCount` cycles at normal tempo. */
export function getStepSec(timing: MoveTiming, cycleCount: number): number {
  const repetitionSec = getMovingSec(timing) + getHoldSec(timing);
  return getSideCount(timing) * (getEntrySec(timing) + cycleCount * repetitionSec);
}

/** Fits whole repetitions, equal on both sides and at least one, into `durationSec`. */
export function fitRepetitions(timing: MoveTiming, durationSec: number, pace: Pace): RepetitionFit {
  const availableSec = durationSec / getSideCount(timing) - getEntrySec(timing);
  const movingSec = getMovingSec(timing);
  const holdSec = getHoldSec(timing);

  const minScale = pace === 'slower' ? MIN_SLOWER_DURATION_SCALE : MIN_DURATION_SCALE;
  const shortestSec = movingSec * minScale + holdSec * MIN_HOLD_SCALE;
  const nearestCount = Math.round(availableSec / (movingSec + holdSec));
  const maxCount = Math.floor(availableSec / shortestSec + ROUNDING_TOLERANCE);
  const cycleCount = Math.max(1, Math.min(nearestCount, maxCount));

  // A hold is shortened before the tempo changes.
  const repetitionSec = availableSec / cycleCount;
  const preferredMovingSec = movingSec * (pace === 'slower' ? MAX_DURATION_SCALE : 1);
  const fittedHoldScale = holdSec > 0 ? (repetitionSec - preferredMovingSec) / holdSec : 1;
  const holdScale = Math.min(1, Math.max(MIN_HOLD_SCALE, fittedHoldScale));
  const fittedScale = (repetitionSec - holdSec * holdScale) / movingSec;

  return { cycleCount, holdScale, durationScale: Math.min(MAX_DURATION_SCALE, fittedScale) };
}
