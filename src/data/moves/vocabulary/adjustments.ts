import type { Pose } from '@/figure/pose';
import { lerp } from '@/figure/vector';

import { READY, SOFT } from './stances';

// Common values for an easier version's `adjustPose`.

const SHORT_STEP_SCALE = 0.6;

export const FACING_FRONT: Partial<Pose> = { waist: 0, pelvisTurn: 0, gaze: {} };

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

/** Draws the left foot of a step to the corner closer to `READY`, and sinks less. */
export function shortenCornerStep({ stance: { left, right } }: Pose): Partial<Pose> {
  const x = lerp(READY.left.x, left.x, SHORT_STEP_SCALE);
  return { stance: { left: { ...left, x, z: left.z * SHORT_STEP_SCALE }, right, sink: SOFT } };
}

export function halveTurn({ waist = 0, gaze }: Pose): Partial<Pose> {
  return {
    waist: waist / 2,
    gaze: typeof gaze === 'object' ? { ...gaze, turn: (gaze.turn ?? 0) / 2 } : gaze,
  };
}
