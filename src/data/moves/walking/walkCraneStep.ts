import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { FLOAT, ON_SIDE_COUNTER, placeHand } from '../vocabulary/hands';
import { BOW, HEEL, HOME, ONE_LEG, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkCraneStep';

export const WALK_CRANE_STEP = defineMove({
  id: 'walk-crane-step',
  text: TEXT,
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 48,
  loads: ['hips', 'knees', 'balance'],
  isOneLegged: true,
  poses: [
    { seconds: 1.2, breath: 'exhale', stance: T_STEP, weight: [0, 100], leftHand: FLOAT },
    {
      seconds: 2.6,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      stance: ONE_LEG,
      weight: [0, 100],
      leftHand: placeHand('chest', 'wide', ['down', 'down', 'inward'], {
        offset: { x: 0.02, y: 0.06, z: -0.11 },
      }),
      easier: {
        cue: createSidedCue(`${TEXT}.cues.skim`),
        leftFoot: { z: 0.06, pitch: -10, lift: 0.015 },
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.land`,
      stance: HEEL,
      weight: [5, 95],
      leftHand: placeHand('ribs', 'wide', 'down', { offset: { z: -0.09 } }),
    },
    { seconds: 1.8, breath: 'exhale', stance: BOW, weight: [70, 30], leftHand: FLOAT },
    {
      seconds: 2.2,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: HEEL,
      weight: [15, 85],
      leftHand: FLOAT,
    },
    { seconds: 2.2, breath: 'exhale', cue: `${TEXT}.cues.return`, stance: HOME, leftHand: FLOAT },
  ],
  neutralPose: { stance: HOME, leftHand: FLOAT },
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: (pose) => ({
      ...shortenStep(pose),
      leftHand: ON_SIDE_COUNTER,
      rightHand: pose.leftHand,
    }),
  },
});
