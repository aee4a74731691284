import { FINGERTIPS_ON_WALL, FRONT_WALL, PALM_ON_WALL } from './wallPoses';
import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HEEL_ONLY, NARROW, placeFoot, SOFT } from '../vocabulary/stances';

const TEXT = 'movesWall.wallTandem';
const TANDEM = { ...NARROW, left: placeFoot(-NARROW.right.x, 0.15), sink: SOFT };
const HALF_TANDEM = { ...TANDEM, left: placeFoot(0.025, 0.075) };

export const WALL_TANDEM = defineMove({
  id: 'wall-tandem',
  text: TEXT,
  position: 'wall',
  pattern: 'alternating',
  bestAngle: 'pastProfile',
  defaultSec: 64,
  loads: ['balance', 'hips'],
  prop: FRONT_WALL,
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.stepBack`,
      stance: NARROW,
      leftHand: PALM_ON_WALL,
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: TANDEM,
      leftFoot: HEEL_ONLY,
      weight: [5, 95],
      leftHand: PALM_ON_WALL,
      easier: { cue: createSidedCue(`${TEXT}.cues.halfStep`), stance: HALF_TANDEM },
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      holdSec: 9.5,
      cue: `${TEXT}.cues.settle`,
      isStill: true,
      stance: TANDEM,
      leftHand: FINGERTIPS_ON_WALL,
      easier: { stance: HALF_TANDEM, leftHand: PALM_ON_WALL },
    },
  ],
});
