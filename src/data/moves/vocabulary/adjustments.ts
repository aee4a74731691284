import type { Pose } from '@/figure/pose';

import { SOFT } from './stances';

// Common values for an easier version's `adjustPose`.

const SHORT_STEP_SCALE = 0.6;

/** Shortens a standing pose's stance, and sinks less. */
export function shortenStep({ stance }: Pose): Partial<Pose> {
  const { left, right } = stance;
  return {
    stance: {
      left: { ...left, z: left.z * SHORT_STEP_SCALE },
      right: { ...right, z: right.z * SHORT_STEP_SCALE },
      sink: SOFT,
    },
  };
}

export function halveTurn({ waist = 0, gaze }: Pose): Partial<Pose> {
  return {
    waist: waist / 2,
    gaze: typeof gaze === 'object' ? { ...gaze, turn: (gaze.turn ?? 0) / 2 } : gaze,
  };
}
