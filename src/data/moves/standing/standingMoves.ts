import { BRUSH_KNEE } from './brushKnee';
import { CLOSING } from './closing';
import { CLOUD_HANDS } from './cloudHands';
import { GOLDEN_ROOSTER } from './goldenRooster';
import { OPEN_CHEST } from './openChest';
import { OPENING } from './opening';
import { PART_HORSE_MANE } from './partHorseMane';
import type { Move } from '../move';

export const STANDING_MOVES: readonly Move[] = [
  OPENING,
  OPEN_CHEST,
  CLOUD_HANDS,
  PART_HORSE_MANE,
  BRUSH_KNEE,
  GOLDEN_ROOSTER,
  CLOSING,
];
