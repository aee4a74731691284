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

export const YOGA_MOVE_GETTERS = {
  'chair-mountain': () => CHAIR_MOUNTAIN,
  'chair-cat-cow': () => CHAIR_CAT_COW,
  'chair-side-bend': () => CHAIR_SIDE_BEND,
  'chair-twist': () => CHAIR_TWIST,
  'chair-neck-release': () => CHAIR_NECK_RELEASE,
  'chair-cactus': () => CHAIR_CACTUS,
  'chair-march': () => CHAIR_MARCH,
  'chair-ankle-pump': () => CHAIR_ANKLE_PUMP,
  'chair-hamstring': () => CHAIR_HAMSTRING,
  'chair-warrior': () => CHAIR_WARRIOR,
  'chair-sit-to-stand': () => CHAIR_SIT_TO_STAND,
};
