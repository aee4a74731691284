import { WALK_BACKWARD } from './walkBackward';
import { WALK_BOW_ROCK } from './walkBowRock';
import { WALK_CORNER_TURN } from './walkCornerTurn';
import { WALK_CRANE_STEP } from './walkCraneStep';
import { WALK_EMPTY_STEP } from './walkEmptyStep';
import { WALK_FORWARD } from './walkForward';
import { WALK_SIDE_SHIFT } from './walkSideShift';
import { WALK_SIDE_STEP } from './walkSideStep';

export const WALKING_MOVE_GETTERS = {
  'walk-side-shift': () => WALK_SIDE_SHIFT,
  'walk-bow-rock': () => WALK_BOW_ROCK,
  'walk-empty-step': () => WALK_EMPTY_STEP,
  'walk-forward': () => WALK_FORWARD,
  'walk-backward': () => WALK_BACKWARD,
  'walk-side-step': () => WALK_SIDE_STEP,
  'walk-crane-step': () => WALK_CRANE_STEP,
  'walk-corner-turn': () => WALK_CORNER_TURN,
};
