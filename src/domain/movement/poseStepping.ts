import { getKeyframe, getMovePhase } from './movePhase';
import type { Keyframe, MoveSchedule } from './moveSchedule';
import type { MoveTiming } from './moveTiming';

/** A stop precedes its keyframe by this much, so the cue and breath are those that lead into it. */
const STOP_OFFSET_SEC = 0.001;
const ROUNDING_TOLERANCE_SEC = 1e-6;

export type StepDirection = 'previous' | 'next';

/** Omits the keyframes that end a hold, which repeat the pose before them. */
function listArrivalKeyframes({ keyframes }: MoveSchedule): Keyframe[] {
  return keyframes
    .slice(1)
    .filter((keyframe, index) => keyframe.poseIndex !== keyframes[index]?.poseIndex);
}

/** The elapsed time at which `loop` first stops on `poseIndex`. */
export function getPoseStopSec(loop: MoveSchedule, poseIndex: number): number {
  const keyframe = listArrivalKeyframes(loop).find((arrival) => arrival.poseIndex === poseIndex);
  return (keyframe?.timeSec ?? 0) - STOP_OFFSET_SEC;
}

/** The elapsed time of the stop before or after `elapsedSec`. Neither value wraps. */
export function getAdjacentStopSec(
  loop: MoveSchedule,
  elapsedSec: number,
  direction: StepDirection,
): number {
  const loopIndex = Math.floor(elapsedSec / loop.durationSec);
  const stopTimes = [loopIndex - 1, loopIndex, loopIndex + 1].flatMap((index) =>
    listArrivalKeyframes(loop).map(
      ({ timeSec }) => index * loop.durationSec + timeSec - STOP_OFFSET_SEC,
    ),
  );
  const stopSec =
    direction === 'next'
      ? stopTimes.find((timeSec) => timeSec > elapsedSec + ROUNDING_TOLERANCE_SEC)
      : stopTimes.findLast((timeSec) => timeSec < elapsedSec - ROUNDING_TOLERANCE_SEC);
  return stopSec ?? elapsedSec;
}

/** The 1-based number of the pose being approached. A repetition reaches pose index 0 last. */
export function getPoseNumber(timing: MoveTiming, loop: MoveSchedule, elapsedSec: number): number {
  const { poseIndex } = getKeyframe(loop, getMovePhase(loop, elapsedSec).keyframeIndex + 1);
  return poseIndex === 0 ? timing.poses.length : poseIndex;
}
