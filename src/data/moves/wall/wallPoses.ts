import type { Pose, Prop } from '@/figure/pose';

import { placeFingertipsOnWall, placeHandOnWall } from '../vocabulary/hands';
import { createEvenStance, EASY, placeFoot } from '../vocabulary/stances';

const FRONT_WALL_Z = 0.31;
const HAND_HEIGHT = 0.76;

export const FRONT_WALL: Prop = { kind: 'wall', z: FRONT_WALL_Z };
export const PALM_ON_WALL = placeHandOnWall(FRONT_WALL_Z, HAND_HEIGHT);
export const FINGERTIPS_ON_WALL = placeFingertipsOnWall(FRONT_WALL_Z, HAND_HEIGHT);
export const FACING_WALL: Pose = { stance: EASY, leftHand: PALM_ON_WALL };

export const BACK_WALL: Prop = { kind: 'wall', z: -0.05 };

/** The back rests on `BACK_WALL` while the feet stand `footOffset` ahead of the hips. */
export function leanOnBackWall(
  footOffset: number,
  sink: number,
): Pick<Pose, 'stance' | 'pelvisForward'> {
  return {
    stance: createEvenStance(placeFoot(EASY.left.x, footOffset, EASY.left.turnOut), sink),
    pelvisForward: -footOffset,
  };
}
