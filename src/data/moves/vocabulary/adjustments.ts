import type { Pose } from '@/figure/pose';

import { SOFT } from './stances';

// Common values for an easier version's `adjustPose`.

/** Halves the length of a standing pose's stance, and sinks less. */
export function shortenStep({ stance }: Pose): Partial<Pose> {
  const { left, right } = stance;
  return {
    stance: { left: { ...left, z: left.z / 2 }, right: { ...right, z: right.z / 2 }, sink: SOFT },
  };
}

export function halveTurn({ waist = 0, gaze }: Pose): Partial<Pose> {
  return {
    waist: waist / 2,
    gaze: typeof gaze === 'object' ? { ...gaze, turn: (gaze.turn ?? 0) / 2 } : gaze,
  };
}
