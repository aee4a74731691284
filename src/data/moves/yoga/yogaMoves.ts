import { CHAIR_ANKLE_PUMP } from './chairAnklePump';
import { CHAIR_CACTUS } from './chairCactus';
import { CHAIR_CAT_COW } from './chairCatCow';
import { CHAIR_HAMSTRING } from './chairHamstring';
import { CHAIR_MARCH } from './chairMarch';
import { CHAIR_MOUNTAIN } from './chairMountain';
import { CHAIR_NECK_RELEASE } from './chairNeckRelease';
import { CHAIR_SIDE_BEND } from './chairSideBend';
import { CHAIR_SIT_TO_STAND } from './chairSitToStand';
import { CHAIR_TWIST } from './chairTwist';
import { CHAIR_WARRIOR } from './chairWarrior';
import type { Move } from '../move';

export const YOGA_MOVES: readonly Move[] = [
  CHAIR_MOUNTAIN,
  CHAIR_CAT_COW,
  CHAIR_SIDE_BEND,
  CHAIR_TWIST,
  CHAIR_NECK_RELEASE,
  CHAIR_CACTUS,
  CHAIR_MARCH,
  CHAIR_ANKLE_PUMP,
  CHAIR_HAMSTRING,
  CHAIR_WARRIOR,
  CHAIR_SIT_TO_STAND,
];
