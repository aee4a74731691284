import type { HandTarget } from '@/figure/pose';

import { BACK_WALL, leanOnBackWall } from './wallPoses';
import { defineMove } from '../defineMove';
import { anchorHand } from '../vocabulary/hands';

const TEXT = 'movesWall.wallPosture';
const AGAINST_WALL = leanOnBackWall(0.06, 0.008);

function placeHandOnRibs(expansion: number): HandTarget {
  return anchorHand('chest', { x: 0.085 + expansion, y: 0.66, z: 0.052 }, ['back', 'inward'], {
    fingers: ['inward', 'inward', 'front', 'front', 'down'],
    elbow: ['outward', 'outward', 'back'],
  });
}

export const WALL_POSTURE = defineMove({
  id: 'wall-posture',
  text: TEXT,
  position: 'wall',
  pattern: 'symmetric',
  bestAngle: 'threeQuarter',
  defaultSec: 40,
  loads: ['back', 'neck'],
  prop: BACK_WALL,
  poses: [
    { seconds: 2, breath: 'exhale', ...AGAINST_WALL, leftHand: placeHandOnRibs(0) },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.inhale`,
      isStill: true,
      ...AGAINST_WALL,
      arch: 3,
      leftHand: placeHandOnRibs(0.012),
    },
    {
      seconds: 4,
      breath: 'exhale',
      cue: `${TEXT}.cues.exhale`,
      ...AGAINST_WALL,
      shoulderLift: -0.005,
      leftHand: placeHandOnRibs(0),
      gaze: { retraction: 0.01 },
    },
  ],
  easier: { adjustPose: () => ({ hinge: 3, gaze: { retraction: -0.008 } }) },
});
