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

export const SEATED_MOVE_GETTERS = {
  'seated-open-close': () => SEATED_OPEN_CLOSE,
  'seated-cloud-hands': () => SEATED_CLOUD_HANDS,
  'seated-brush-knee': () => SEATED_BRUSH_KNEE,
  'seated-heel-kick': () => SEATED_HEEL_KICK,
  'seated-push-palm': () => SEATED_PUSH_PALM,
  'seated-rainbow': () => SEATED_RAINBOW,
  'seated-row-boat': () => SEATED_ROW_BOAT,
  'seated-heaven-earth': () => SEATED_HEAVEN_EARTH,
  'seated-look-back': () => SEATED_LOOK_BACK,
  'seated-slow-punch': () => SEATED_SLOW_PUNCH,
  'seated-settle': () => SEATED_SETTLE,
};
