import { FACING_WALL, FINGERTIPS_ON_WALL, FRONT_WALL, PALM_ON_WALL } from './wallPoses';
import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BALL_ONLY } from '../vocabulary/stances';

const TEXT = 'movesWall.wallOneLeg';

export const WALL_ONE_LEG = defineMove({
  id: 'wall-one-leg',
  text: TEXT,
  position: 'wall',
  pattern: 'alternating',
  bestAngle: 'pastProfile',
  defaultSec: 64,
  loads: ['balance', 'hips', 'knees'],
  isOneLegged: true,
  prop: FRONT_WALL,
  poses: [
    { seconds: 2.5, breath: 'exhale', cue: `${TEXT}.cues.lower`, ...FACING_WALL },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.shift`),
      ...FACING_WALL,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      holdSec: 9.5,
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      ...FACING_WALL,
      leftFoot: { z: 0.085, lift: 0.06, pitch: -15 },
      weight: [0, 100],
      leftHand: FINGERTIPS_ON_WALL,
      easier: {
        cue: createSidedCue(`${TEXT}.cues.restToes`),
        leftFoot: { pitch: -42 },
        leftHand: PALM_ON_WALL,
      },
    },
  ],
});
