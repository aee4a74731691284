import { BACK_WALL, leanOnBackWall } from './wallPoses';
import { defineMove } from '../defineMove';
import { anchorHand } from '../vocabulary/hands';

const TEXT = 'movesWall.wallSlide';
const FOOT_OFFSET = 0.15;
const HAND_ON_WALL = anchorHand('chest', { x: 0.17, y: 0.45, z: -0.035 }, 'back', {
  elbow: 'outward',
  shape: 'flat',
});

export const WALL_SLIDE = defineMove({
  id: 'wall-slide',
  text: TEXT,
  position: 'wall',
  pattern: 'symmetric',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['knees', 'hips'],
  prop: BACK_WALL,
  poses: [
    {
      seconds: 4,
      breath: 'exhale',
      cue: `${TEXT}.cues.rise`,
      ...leanOnBackWall(FOOT_OFFSET, 0.02),
      leftHand: HAND_ON_WALL,
    },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.lower`,
      isStill: true,
      ...leanOnBackWall(FOOT_OFFSET, 0.056),
      leftHand: HAND_ON_WALL,
      easier: { sink: 0.036 },
    },
  ],
});
