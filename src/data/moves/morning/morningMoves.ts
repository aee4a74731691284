import { MORNING_ANKLE_CIRCLE } from './morningAnkleCircle';
import { MORNING_HIP_CIRCLE } from './morningHipCircle';
import { MORNING_HIP_HINGE } from './morningHipHinge';
import { MORNING_MARCH } from './morningMarch';
import { MORNING_NECK_TURN } from './morningNeckTurn';
import { MORNING_REACH } from './morningReach';
import { MORNING_SHOULDER_ROLL } from './morningShoulderRoll';
import { MORNING_WAIST_SWING } from './morningWaistSwing';
import { MORNING_WRIST_CIRCLE } from './morningWristCircle';
import type { Move } from '../move';

export const MORNING_MOVES: readonly Move[] = [
  MORNING_REACH,
  MORNING_SHOULDER_ROLL,
  MORNING_NECK_TURN,
  MORNING_WRIST_CIRCLE,
  MORNING_WAIST_SWING,
  MORNING_HIP_CIRCLE,
  MORNING_ANKLE_CIRCLE,
  MORNING_MARCH,
  MORNING_HIP_HINGE,
];
