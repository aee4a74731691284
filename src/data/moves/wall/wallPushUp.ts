import { defineMove } from '../defineMove';
import { placeHandOnWall } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesWall.wallPushUp';
const WALL_Z = 0.415;
const EASIER_WALL_Z = 0.355;
const HAND_HEIGHT = 0.8;

export const WALL_PUSH_UP = defineMove({
  id: 'wall-push-up',
  text: TEXT,
  position: 'wall',
  pattern: 'symmetric',
  bestAngle: 'pastProfile',
  defaultSec: 48,
  loads: ['wrists', 'shoulders'],
  prop: { kind: 'wall', z: WALL_Z },
  poses: [
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.press`,
      stance: EASY,
      sink: 0,
      lean: 6,
      leftHand: placeHandOnWall(WALL_Z, HAND_HEIGHT),
      easier: { lean: 2 },
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.bend`,
      isStill: true,
      stance: EASY,
      sink: 0,
      lean: 13,
      leftHand: placeHandOnWall(WALL_Z, HAND_HEIGHT),
      easier: { lean: 7 },
    },
  ],
  easier: {
    prop: { kind: 'wall', z: EASIER_WALL_Z },
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ leftHand: placeHandOnWall(EASIER_WALL_Z, HAND_HEIGHT) }),
  },
});
