import { BRUSH_KNEE } from './brushKnee';
import { CLOSING } from './closing';
import { CLOUD_HANDS } from './cloudHands';
import { DRAW_BOW } from './drawBow';
import { FAIR_LADY } from './fairLady';
import { GOLDEN_ROOSTER } from './goldenRooster';
import { GRASP_SPARROW_TAIL } from './graspSparrowTail';
import { HOLD_UP_SKY } from './holdUpSky';
import { OPEN_CHEST } from './openChest';
import { OPENING } from './opening';
import { PART_HORSE_MANE } from './partHorseMane';
import { PLAY_LUTE } from './playLute';
import { REPULSE_MONKEY } from './repulseMonkey';
import { SINGLE_WHIP } from './singleWhip';
import { WHITE_CRANE } from './whiteCrane';
import { WILD_GOOSE } from './wildGoose';
import type { Move } from '../move';

export const STANDING_MOVES: readonly Move[] = [
  OPENING,
  PART_HORSE_MANE,
  WHITE_CRANE,
  BRUSH_KNEE,
  PLAY_LUTE,
  REPULSE_MONKEY,
  GRASP_SPARROW_TAIL,
  SINGLE_WHIP,
  CLOUD_HANDS,
  FAIR_LADY,
  GOLDEN_ROOSTER,
  CLOSING,
  HOLD_UP_SKY,
  DRAW_BOW,
  OPEN_CHEST,
  WILD_GOOSE,
];
