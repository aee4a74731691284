import type { Move } from '@/data/moves/move';
import { getStepSec } from '@/domain/movement/fitRepetitions';
import { getKeyframe, getMovePhase } from '@/domain/movement/movePhase';
import { createLoopSchedule, createMoveSchedule } from '@/domain/movement/moveSchedule';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import { NEUTRAL_POSE_INDEX, type PoseReference } from '@/domain/movement/segments';
import { createMotion, sampleSkeleton } from '@/figure/motion/motion';
import type { Prop } from '@/figure/pose';
import type { Skeleton } from '@/figure/skeleton/skeleton';

export const SAMPLE_INTERVAL_SEC = 1 / 15;

export type Sample = {
  /** Locates the sample in a failure message. */
  description: string;
  skeleton: Skeleton;
  previous: Skeleton;
  prop: Prop | undefined;
};

function describePose({ poseIndex, poseSide }: PoseReference) {
  return poseIndex === NEUTRAL_POSE_INDEX ? 'neutral pose' : `${poseSide} pose ${poseIndex + 1}`;
}

/** Samples a step with one repetition on each side, then a loop on past its seam. */
export function sampleMove({ id, timing, versions }: Move, version: MoveVersion): Sample[] {
  const { choreography } = versions[version];
  const motion = createMotion(choreography);

  const schedules = [
    createMoveSchedule(timing, getStepSec(timing, 1), 'normal'),
    createLoopSchedule(timing, 'right'),
  ];

  return schedules.flatMap((schedule) => {
    const samples: Sample[] = [];
    let previous = sampleSkeleton(motion, schedule, 0);
    for (let timeSec = 0; timeSec < schedule.durationSec + 0.5; timeSec += SAMPLE_INTERVAL_SEC) {
      const skeleton = sampleSkeleton(motion, schedule, timeSec);
      const { keyframeIndex } = getMovePhase(schedule, timeSec);
      const from = describePose(getKeyframe(schedule, keyframeIndex));
      const to = describePose(getKeyframe(schedule, keyframeIndex + 1));
      const description = `${id} (${version}) at ${timeSec.toFixed(2)} s, ${from} to ${to}`;
      samples.push({ description, skeleton, previous, prop: choreography.prop });
      previous = skeleton;
    }
    return samples;
  });
}
