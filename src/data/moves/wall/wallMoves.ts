import { WALL_ANGEL } from './wallAngel';
import { WALL_CALF_STRETCH } from './wallCalfStretch';
import { WALL_HEEL_TOE } from './wallHeelToe';
import { WALL_ONE_LEG } from './wallOneLeg';
import { WALL_POSTURE } from './wallPosture';
import { WALL_PUSH_UP } from './wallPushUp';
import { WALL_SIDE_LEG } from './wallSideLeg';
import { WALL_SLIDE } from './wallSlide';
import { WALL_TANDEM } from './wallTandem';

export const WALL_MOVE_GETTERS = {
  'wall-posture': () => WALL_POSTURE,
  'wall-angel': () => WALL_ANGEL,
  'wall-push-up': () => WALL_PUSH_UP,
  'wall-slide': () => WALL_SLIDE,
  'wall-heel-toe': () => WALL_HEEL_TOE,
  'wall-side-leg': () => WALL_SIDE_LEG,
  'wall-tandem': () => WALL_TANDEM,
  'wall-one-leg': () => WALL_ONE_LEG,
  'wall-calf-stretch': () => WALL_CALF_STRETCH,
};
