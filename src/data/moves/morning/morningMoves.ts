import { MORNING_ANKLE_CIRCLE } from './morningAnkleCircle';
import { MORNING_HIP_CIRCLE } from './morningHipCircle';
import { MORNING_HIP_HINGE } from './morningHipHinge';
import { MORNING_MARCH } from './morningMarch';
import { MORNING_NECK_TURN } from './morningNeckTurn';
import { MORNING_REACH } from './morningReach';
import { MORNING_SHOULDER_ROLL } from './morningShoulderRoll';
import { MORNING_WAIST_SWING } from './morningWaistSwing';
import { MORNING_WRIST_CIRCLE } from './morningWristCircle';

export const MORNING_MOVE_GETTERS = {
  'morning-reach': () => MORNING_REACH,
  'morning-shoulder-roll': () => MORNING_SHOULDER_ROLL,
  'morning-neck-turn': () => MORNING_NECK_TURN,
  'morning-wrist-circle': () => MORNING_WRIST_CIRCLE,
  'morning-waist-swing': () => MORNING_WAIST_SWING,
  'morning-hip-circle': () => MORNING_HIP_CIRCLE,
  'morning-ankle-circle': () => MORNING_ANKLE_CIRCLE,
  'morning-march': () => MORNING_MARCH,
  'morning-hip-hinge': () => MORNING_HIP_HINGE,
};
