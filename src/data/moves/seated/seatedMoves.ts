import { SEATED_BRUSH_KNEE } from './seatedBrushKnee';
import { SEATED_CLOUD_HANDS } from './seatedCloudHands';
import { SEATED_HEAVEN_EARTH } from './seatedHeavenEarth';
import { SEATED_HEEL_KICK } from './seatedHeelKick';
import { SEATED_LOOK_BACK } from './seatedLookBack';
import { SEATED_OPEN_CLOSE } from './seatedOpenClose';
import { SEATED_PUSH_PALM } from './seatedPushPalm';
import { SEATED_RAINBOW } from './seatedRainbow';
import { SEATED_ROW_BOAT } from './seatedRowBoat';
import { SEATED_SETTLE } from './seatedSettle';
import { SEATED_SLOW_PUNCH } from './seatedSlowPunch';
import type { Move } from '../move';

export const SEATED_MOVES: readonly Move[] = [
  SEATED_OPEN_CLOSE,
  SEATED_CLOUD_HANDS,
  SEATED_BRUSH_KNEE,
  SEATED_HEEL_KICK,
  SEATED_PUSH_PALM,
  SEATED_RAINBOW,
  SEATED_ROW_BOAT,
  SEATED_HEAVEN_EARTH,
  SEATED_LOOK_BACK,
  SEATED_SLOW_PUNCH,
  SEATED_SETTLE,
];
