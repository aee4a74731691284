import { WALK_BACKWARD } from './walkBackward';
import { WALK_BOW_ROCK } from './walkBowRock';
import { WALK_CORNER_TURN } from './walkCornerTurn';
import { WALK_CRANE_STEP } from './walkCraneStep';
import { WALK_EMPTY_STEP } from './walkEmptyStep';
import { WALK_FORWARD } from './walkForward';
import { WALK_SIDE_SHIFT } from './walkSideShift';
import { WALK_SIDE_STEP } from './walkSideStep';
import type { Move } from '../move';

export const WALKING_MOVES: readonly Move[] = [
  WALK_SIDE_SHIFT,
  WALK_BOW_ROCK,
  WALK_EMPTY_STEP,
  WALK_FORWARD,
  WALK_BACKWARD,
  WALK_SIDE_STEP,
  WALK_CRANE_STEP,
  WALK_CORNER_TURN,
];
