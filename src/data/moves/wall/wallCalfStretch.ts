import { FRONT_WALL, PALM_ON_WALL } from './wallPoses';
import { defineMove } from '../defineMove';
import { createSidedCue, type PoseRow } from '../moveDefinition';
import { BALL_ONLY, createEvenStance, placeFoot, SOFT, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesWall.wallCalfStretch';
const FEET_LEVEL = createEvenStance(placeFoot(0.06, 0.03), UPRIGHT);
const LONG_STEP = { ...FEET_LEVEL, left: placeFoot(0.06, -0.19), sink: SOFT };
const SHORT_STEP = { ...LONG_STEP, left: placeFoot(0.06, -0.12) };
const BALL_BEHIND: Omit<PoseRow, 'seconds'> = {
  stance: LONG_STEP,
  leftFoot: BALL_ONLY,
  weight: [5, 95],
  leftHand: PALM_ON_WALL,
  easier: { stance: SHORT_STEP },
};

export const WALL_CALF_STRETCH = defineMove({
  id: 'wall-calf-stretch',
  text: TEXT,
  position: 'wall',
  pattern: 'sided',
  bestAngle: 'pastProfile',
  defaultSec: 48,
  loads: ['knees', 'wrists'],
  prop: FRONT_WALL,
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      stance: FEET_LEVEL,
      leftHand: PALM_ON_WALL,
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.stepBack`),
      ...BALL_BEHIND,
    },
    {
      seconds: 3,
      breath: 'exhale',
      holdSec: 12,
      cue: `${TEXT}.cues.lowerHeel`,
      holdCue: `${TEXT}.cues.hold`,
      isStill: true,
      stance: LONG_STEP,
      weight: [35, 65],
      pelvisForward: 0.01,
      hinge: 10,
      leftHand: PALM_ON_WALL,
      easier: { stance: SHORT_STEP, hinge: 7 },
    },
    { seconds: 2, breath: 'inhale', cue: `${TEXT}.cues.stepIn`, ...BALL_BEHIND },
  ],
});
