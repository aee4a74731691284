import { SEATED_CLOUD_HANDS } from './seatedCloudHands';
import { SEATED_OPEN_CLOSE } from './seatedOpenClose';
import { SEATED_PUSH_PALM } from './seatedPushPalm';
import { SEATED_ROW_BOAT } from './seatedRowBoat';
import { SEATED_SETTLE } from './seatedSettle';
import type { Move } from '../move';

export const SEATED_MOVES: readonly Move[] = [
  SEATED_OPEN_CLOSE,
  SEATED_ROW_BOAT,
  SEATED_CLOUD_HANDS,
  SEATED_PUSH_PALM,
  SEATED_SETTLE,
];
