import { MORNING_MARCH } from './morningMarch';
import { MORNING_NECK_TURN } from './morningNeckTurn';
import { MORNING_REACH } from './morningReach';
import { MORNING_SHOULDER_ROLL } from './morningShoulderRoll';
import { MORNING_WAIST_SWING } from './morningWaistSwing';
import type { Move } from '../move';

export const MORNING_MOVES: readonly Move[] = [
  MORNING_SHOULDER_ROLL,
  MORNING_NECK_TURN,
  MORNING_REACH,
  MORNING_WAIST_SWING,
  MORNING_MARCH,
];
