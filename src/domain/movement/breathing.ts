import { type BreathDirection, getHoldSec, getMovingSec, type MoveTiming } from './moveTiming';

/** Length of one inhale or exhale while a pose is held. */
const FREE_BREATH_SEC = 4;

export type BreathSpan = {
  direction: BreathDirection;
  startSec: number;
  endSec: number;
};

/** An interval without `breath` is filled with free breathing. */
type BreathInterval = {
  seconds: number;
  breath?: BreathDirection;
};

/** Converts consecutive intervals to spans that strictly alternate between inhale and exhale. */
export function createBreathSpans(intervals: readonly BreathInterval[]): BreathSpan[] {
  const spans: BreathSpan[] = [];

  function appendSpan(direction: BreathDirection, seconds: number): void {
    const last = spans.at(-1);
    const startSec = last?.endSec ?? 0;
    if (last?.direction === direction) last.endSec += seconds;
    else spans.push({ direction, startSec, endSec: startSec + seconds });
  }

  for (const { seconds, breath } of intervals) {
    const freeBreathCount = breath ? 0 : Math.round(seconds / FREE_BREATH_SEC);
    if (freeBreathCount === 0) appendSpan(breath ?? spans.at(-1)?.direction ?? 'inhale', seconds);
    for (let index = 0; index < freeBreathCount; index++) {
      const direction = spans.at(-1)?.direction === 'inhale' ? 'exhale' : 'inhale';
      appendSpan(direction, seconds / freeBreathCount);
    }
  }
  return spans;
}

/** Extends the first and last spans of a loop when they are two parts of one breath. */
export function joinBreathAcrossLoop(spans: readonly BreathSpan[]): readonly BreathSpan[] {
  const first = spans[0];
  const last = spans.at(-1);
  if (!first || !last || first === last || first.direction !== last.direction) return spans;
  return [
    { ...first, startSec: last.startSec - last.endSec },
    ...spans.slice(1, -1),
    { ...last, endSec: last.endSec + first.endSec },
  ];
}

/** Mean length of one inhale and exhale at normal tempo, in whole seconds. */
export function getBreathCycleSec(timing: MoveTiming): number {
  if (getHoldSec(timing) > 0) return 2 * FREE_BREATH_SEC;
  const { poses, repetitionsPerBreath } = timing;
  if (repetitionsPerBreath) return Math.round(2 * repetitionsPerBreath * getMovingSec(timing));
  const inhaleCount = poses.filter(
    (pose, index) => pose.breath === 'inhale' && poses.at(index - 1)?.breath !== 'inhale',
  ).length;
  return Math.round(getMovingSec(timing) / inhaleCount);
}
