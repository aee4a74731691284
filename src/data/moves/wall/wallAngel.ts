import type { HandTarget } from '@/figure/pose';

import { BACK_WALL, leanOnBackWall } from './wallPoses';
import { defineMove } from '../defineMove';
import { anchorHand } from '../vocabulary/hands';

const TEXT = 'movesWall.wallAngel';
const AGAINST_WALL = leanOnBackWall(0.06, 0.008);

function raiseHand(x: number, y: number, z = -0.015): HandTarget {
  return anchorHand('chest', { x, y, z }, 'front', { elbow: ['down', 'down', 'outward'] });
}

const ELBOWS_SQUARE = {
  ...AGAINST_WALL,
  leftHand: raiseHand(0.28, 0.98),
  easier: { leftHand: raiseHand(0.29, 0.73, 0.11) },
};

export const WALL_ANGEL = defineMove({
  id: 'wall-angel',
  text: TEXT,
  position: 'wall',
  pattern: 'symmetric',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['shoulders', 'back'],
  prop: BACK_WALL,
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      ...AGAINST_WALL,
      leftHand: raiseHand(0.29, 0.83),
      easier: { leftHand: raiseHand(0.25, 0.65, 0.12) },
    },
    { seconds: 2, breath: 'inhale', cue: `${TEXT}.cues.raise`, isStill: true, ...ELBOWS_SQUARE },
    {
      seconds: 2,
      breath: 'inhale',
      ...AGAINST_WALL,
      leftHand: raiseHand(0.27, 1.13),
      easier: { leftHand: raiseHand(0.33, 0.8, 0.1) },
    },
    { seconds: 2, breath: 'exhale', cue: `${TEXT}.cues.lower`, ...ELBOWS_SQUARE },
  ],
});
