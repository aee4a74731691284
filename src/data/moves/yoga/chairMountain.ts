import type { Pose } from '@/figure/pose';

import { defineMove } from '../defineMove';
import { anchorHand } from '../vocabulary/hands';
import { createEvenStance, SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairMountain';
const BACKREST_OFFSET = -0.055;
const SITTING_BACK = {
  ...createEvenStance({ ...SEATED.left, z: SEATED.left.z + BACKREST_OFFSET }, 0),
  isSeated: true,
};

/** One palm on the belly and one on the breastbone, carried forward by `expansion`. */
function placeHandsOnTrunk(expansion: number): Pick<Pose, 'leftHand' | 'rightHand'> {
  return {
    leftHand: anchorHand('chest', { x: 0.03, y: 0.61, z: 0.082 + expansion }, 'back', {
      fingers: 'inward',
      elbow: ['outward', 'outward', 'back'],
    }),
    rightHand: anchorHand('chest', { x: 0.01, y: 0.735, z: 0.08 + expansion }, 'back', {
      fingers: ['inward', 'inward', 'up'],
      elbow: ['down', 'down', 'outward'],
    }),
  };
}

export const CHAIR_MOUNTAIN = defineMove({
  id: 'chair-mountain',
  text: TEXT,
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'threeQuarter',
  defaultSec: 50,
  loads: [],
  framing: 'upperBody',
  poses: [
    { seconds: 2, breath: 'exhale', stance: SEATED, ...placeHandsOnTrunk(0), gaze: { nod: 5 } },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.inhale`,
      isStill: true,
      stance: SEATED,
      arch: 8,
      shoulderLift: 0.008,
      shoulderForward: -0.005,
      ...placeHandsOnTrunk(0.01),
    },
    {
      seconds: 4,
      breath: 'exhale',
      cue: `${TEXT}.cues.exhale`,
      stance: SEATED,
      arch: -3,
      shoulderLift: -0.006,
      ...placeHandsOnTrunk(0),
      gaze: { nod: 10 },
    },
  ],
  easier: {
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ stance: SITTING_BACK, pelvisForward: BACKREST_OFFSET, hinge: -8 }),
  },
});
