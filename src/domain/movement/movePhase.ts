import type { Keyframe, MoveSchedule, ScheduledCue } from './moveSchedule';
import type { BreathDirection, Side } from './moveTiming';

export type MovePhase = {
  /** The teacher is between this keyframe and the next. */
  keyframeIndex: number;
  /** 0 at `keyframeIndex`, 1 at the next keyframe. */
  progress: number;
  /** Null in a move without sides. */
  side: Side | null;
  breath: BreathDirection;
  /** 0 after an exhale, 1 after an inhale. */
  breathLevel: number;
};

function getScheduleTime({ isLoop, durationSec }: MoveSchedule, elapsedSec: number): number {
  'worklet';
  if (isLoop) return elapsedSec - Math.floor(elapsedSec / durationSec) * durationSec;
  return Math.min(durationSec, Math.max(0, elapsedSec));
}

/** An `index` beyond either end wraps in a loop and is clamped otherwise. */
export function getKeyframe(schedule: MoveSchedule, index: number): Keyframe {
  'worklet';
  const { keyframes } = schedule;
  const lastIndex = keyframes.length - 1;
  if (!schedule.isLoop) return keyframes[Math.min(index, lastIndex)] ?? keyframes[0];
  const loopCount = Math.floor(index / lastIndex);
  const keyframe = keyframes[index - loopCount * lastIndex] ?? keyframes[0];
  if (loopCount === 0) return keyframe;
  return { ...keyframe, timeSec: keyframe.timeSec + loopCount * schedule.durationSec };
}

export function getMovePhase(schedule: MoveSchedule, elapsedSec: number): MovePhase {
  'worklet';
  const { keyframes, breaths } = schedule;
  const timeSec = getScheduleTime(schedule, elapsedSec);
  const reachedIndex = keyframes.findLastIndex((keyframe) => keyframe.timeSec <= timeSec);
  const keyframeIndex = Math.min(reachedIndex, keyframes.length - 2);
  const from = getKeyframe(schedule, keyframeIndex);
  const to = getKeyframe(schedule, keyframeIndex + 1);

  const span = breaths.findLast((candidate) => candidate.startSec <= timeSec);
  const breath = span?.direction ?? 'inhale';
  const breathProgress = span ? (timeSec - span.startSec) / (span.endSec - span.startSec) : 0;
  const easedProgress = (1 - Math.cos(Math.PI * breathProgress)) / 2;

  return {
    keyframeIndex,
    progress: Math.min(1, (timeSec - from.timeSec) / (to.timeSec - from.timeSec)),
    side: to.side,
    breath,
    breathLevel: breath === 'inhale' ? easedProgress : 1 - easedProgress,
  };
}

/** The most recently started cue; undefined before the first cue of a step. */
export function findCurrentCue(
  schedule: MoveSchedule,
  elapsedSec: number,
): ScheduledCue | undefined {
  'worklet';
  const timeSec = getScheduleTime(schedule, elapsedSec);
  const cue = schedule.cues.findLast((candidate) => candidate.startSec <= timeSec);
  return cue ?? (schedule.isLoop ? schedule.cues.at(-1) : undefined);
}
