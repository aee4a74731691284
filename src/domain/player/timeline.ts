import { getTotalSec } from '../practice/duration';
import type { PracticePlan } from '../practice/practicePlan';
import type { PlayerRun, PlayerStep } from '../records/playerState';

export const LEAD_IN_SEC = 15;

/** A longer gap between ticks means that the app was suspended, so it is not practice time. */
const MAX_TICK_GAP_MS = 5000;

export type Timeline = {
  run: PlayerRun;
  status: 'playing' | 'paused' | 'finished' | 'exited';
  /** Increases whenever a phase starts or restarts. */
  phaseId: number;
  /** Includes any extension of a rest. */
  phaseDurationSec: number;
  /** The monotonic time at which `run` was current. */
  updatedAtMs: number;
};

/** Keeps sums of tick lengths free of floating-point error. */
function roundToMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

/** During a rest, the step that follows it. */
export function getCurrentStep({ steps, stepIndex }: PlayerRun): PlayerStep {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside ${steps.length} steps.`);
  return step;
}

export function isLeadIn(run: PlayerRun): boolean {
  return run.phase === 'rest' && run.stepIndex === 0;
}

export function isActive({ status }: Timeline): boolean {
  return status === 'playing' || status === 'paused';
}

export function getPhaseElapsedSec({ run, phaseDurationSec }: Timeline): number {
  return roundToMilliseconds(phaseDurationSec - run.remainingSec);
}

/** The whole number that the countdown shows. */
export function getCountdownSec({ run }: Timeline): number {
  return Math.ceil(run.remainingSec);
}

/** Excludes the lead-in. */
export function getTotalRemainingSec(run: PlayerRun): number {
  const fromStepStartSec = getTotalSec({ ...run, steps: run.steps.slice(run.stepIndex) });
  if (isLeadIn(run)) return fromStepStartSec;
  if (run.phase === 'rest') return fromStepStartSec + run.remainingSec;
  return fromStepStartSec - getCurrentStep(run).sec + run.remainingSec;
}

function getPlannedPhaseSec(run: PlayerRun): number {
  if (run.phase === 'work') return getCurrentStep(run).sec;
  return isLeadIn(run) ? LEAD_IN_SEC : run.restSec;
}

export function createRun(
  plan: PracticePlan,
  fields: Pick<PlayerRun, 'logId' | 'startDate' | 'mirrored'>,
): PlayerRun {
  return {
    ...plan,
    ...fields,
    stepIndex: 0,
    phase: 'rest',
    remainingSec: LEAD_IN_SEC,
    completedStepIndexes: [],
    practicedSec: 0,
  };
}

/** Starts playing a new or resumed `run`. */
export function createTimeline(run: PlayerRun, nowMs: number): Timeline {
  const phaseDurationSec = Math.max(getPlannedPhaseSec(run), run.remainingSec);
  return { run, status: 'playing', phaseId: 0, phaseDurationSec, updatedAtMs: nowMs };
}

/** A `stepIndex` after the last step finishes the timeline. */
export function startPhase(
  timeline: Timeline,
  stepIndex: number,
  phase: PlayerRun['phase'],
): Timeline {
  if (stepIndex >= timeline.run.steps.length) return { ...timeline, status: 'finished' };
  const phaseDurationSec = getPlannedPhaseSec({ ...timeline.run, stepIndex, phase });
  return {
    ...timeline,
    run: { ...timeline.run, stepIndex, phase, remainingSec: phaseDurationSec },
    phaseId: timeline.phaseId + 1,
    phaseDurationSec,
  };
}

function completePhase(timeline: Timeline): Timeline {
  const { run } = timeline;
  if (run.phase === 'rest') return startPhase(timeline, run.stepIndex, 'work');
  const completedStepIndexes = [...new Set([...run.completedStepIndexes, run.stepIndex])];
  const completed = { ...timeline, run: { ...run, completedStepIndexes } };
  return startPhase(completed, run.stepIndex + 1, 'rest');
}

/** Time beyond the end of a phase carries into the next, so late ticks do not accumulate. */
function consumeTime(timeline: Timeline, durationSec: number): Timeline {
  if (timeline.status !== 'playing') return timeline;
  const { run } = timeline;
  const consumedSec = Math.min(durationSec, run.remainingSec);
  const remainingSec = roundToMilliseconds(run.remainingSec - consumedSec);
  const practicedSec = roundToMilliseconds(run.practicedSec + (isLeadIn(run) ? 0 : consumedSec));
  const advanced = { ...timeline, run: { ...run, remainingSec, practicedSec } };
  if (remainingSec > 0) return advanced;
  return consumeTime(completePhase(advanced), durationSec - consumedSec);
}

/** Brings `timeline` up to the monotonic time `nowMs`. */
export function advanceTimeline(timeline: Timeline, nowMs: number): Timeline {
  const gapMs = Math.round(nowMs) - Math.round(timeline.updatedAtMs);
  const updated = { ...timeline, updatedAtMs: nowMs };
  const wasSuspended = timeline.status === 'playing' && gapMs > MAX_TICK_GAP_MS;
  return wasSuspended ? { ...updated, status: 'paused' } : consumeTime(updated, gapMs / 1000);
}
