import { WALL_ANGEL } from './wallAngel';
import { WALL_CALF_STRETCH } from './wallCalfStretch';
import { WALL_HEEL_TOE } from './wallHeelToe';
import { WALL_ONE_LEG } from './wallOneLeg';
import { WALL_POSTURE } from './wallPosture';
import { WALL_PUSH_UP } from './wallPushUp';
import { WALL_SIDE_LEG } from './wallSideLeg';
import { WALL_SLIDE } from './wallSlide';
import { WALL_TANDEM } from './wallTandem';
import type { Move } from '../move';

export const WALL_MOVES: readonly Move[] = [
  WALL_POSTURE,
  WALL_ANGEL,
  WALL_PUSH_UP,
  WALL_SLIDE,
  WALL_HEEL_TOE,
  WALL_SIDE_LEG,
  WALL_TANDEM,
  WALL_ONE_LEG,
  WALL_CALF_STRETCH,
];
