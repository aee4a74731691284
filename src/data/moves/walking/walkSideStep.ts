import type { Pose } from '@/figure/pose';

import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { FLOAT, ON_FRONT_COUNTER, placeHand } from '../vocabulary/hands';
import { BALL_ONLY, createEvenStance, placeFoot, SOFT, SUNK } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkSideStep';

// The step crosses the room's midline, so that its reflection returns to the start.
const APART = createEvenStance(placeFoot(0.125, 0), SUNK);
const CLOSED_FOOT = placeFoot(-0.04, 0);
const TOGETHER_AT_START = { ...APART, left: CLOSED_FOOT };
const TOGETHER_AT_END = { ...APART, right: CLOSED_FOOT };
const EASIER_INSET = 0.035;

const BEFORE_BELLY = placeHand('belly', 'near', 'down');

function narrowStep({ stance: { left, right } }: Pose): Partial<Pose> {
  return {
    leftFoot: { x: left.x - Math.sign(left.x) * EASIER_INSET },
    rightFoot: { x: right.x - Math.sign(right.x) * EASIER_INSET },
    sink: SOFT,
  };
}

export const WALK_SIDE_STEP = defineMove({
  id: 'walk-side-step',
  text: TEXT,
  traditionalName: { chinese: '侧行步', pinyin: 'cè xíng bù' },
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 60,
  loads: ['hips', 'knees', 'balance'],
  poses: [
    { seconds: 1, breath: 'exhale', stance: TOGETHER_AT_START, leftHand: BEFORE_BELLY },
    {
      seconds: 1,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: { ...TOGETHER_AT_START, left: { ...CLOSED_FOOT, ...BALL_ONLY } },
      weight: [0, 100],
      leftHand: placeHand('ribs', 'near', 'down', { offset: { y: -0.02, z: 0.03 } }),
    },
    {
      seconds: 1.8,
      breath: 'inhale',
      isStill: true,
      stance: { ...APART, left: { ...APART.left, ...BALL_ONLY } },
      weight: [5, 95],
      leftHand: placeHand('ribs', 'diagonal', 'down', { offset: { x: 0.02, z: -0.06 } }),
    },
    {
      seconds: 1,
      breath: 'exhale',
      cue: `${TEXT}.cues.shift`,
      stance: APART,
      leftHand: placeHand('belly', 'diagonal', 'down', { offset: { x: 0.02, z: -0.11 } }),
    },
    {
      seconds: 1,
      breath: 'exhale',
      stance: { ...APART, right: { ...APART.right, ...BALL_ONLY } },
      weight: [95, 5],
      leftHand: FLOAT,
    },
    {
      seconds: 1.7,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.close`),
      stance: TOGETHER_AT_END,
      weight: [90, 10],
      leftHand: BEFORE_BELLY,
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'front' },
    bestAngle: 'back',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: (pose) => ({ ...narrowStep(pose), leftHand: ON_FRONT_COUNTER }),
  },
});
