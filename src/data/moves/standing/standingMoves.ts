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

export const STANDING_MOVE_GETTERS = {
  opening: () => OPENING,
  'part-horse-mane': () => PART_HORSE_MANE,
  'white-crane': () => WHITE_CRANE,
  'brush-knee': () => BRUSH_KNEE,
  'play-lute': () => PLAY_LUTE,
  'repulse-monkey': () => REPULSE_MONKEY,
  'grasp-sparrow-tail': () => GRASP_SPARROW_TAIL,
  'single-whip': () => SINGLE_WHIP,
  'cloud-hands': () => CLOUD_HANDS,
  'fair-lady': () => FAIR_LADY,
  'golden-rooster': () => GOLDEN_ROOSTER,
  closing: () => CLOSING,
  'hold-up-sky': () => HOLD_UP_SKY,
  'draw-bow': () => DRAW_BOW,
  'open-chest': () => OPEN_CHEST,
  'wild-goose': () => WILD_GOOSE,
};
