import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { FACING_FRONT } from '../vocabulary/adjustments';
import { FLOAT, ON_SIDE_COUNTER, placeHand } from '../vocabulary/hands';
import { CORNER_BOW, CORNER_HEEL, ONE_LEG, READY, READY_T_STEP, SOFT } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkCraneStep';

const TOWARD_CORNER = { waist: 32, pelvisTurn: 32, gaze: { turn: 40 } };
/** The easier version steps along the counter. */
const SHORT_STEP_AHEAD = { x: 0.07, z: 0.14, turnOut: 0 };

export const WALK_CRANE_STEP = defineMove({
  id: 'walk-crane-step',
  text: TEXT,
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'corner',
  defaultSec: 48,
  loads: ['hips', 'knees', 'balance'],
  nearbyEquipment: 'counter',
  isOneLegged: true,
  poses: [
    { seconds: 1.2, breath: 'exhale', stance: READY_T_STEP, weight: [0, 100], leftHand: FLOAT },
    {
      seconds: 2.6,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      stance: ONE_LEG,
      weight: [0, 100],
      ...TOWARD_CORNER,
      leftHand: placeHand('chest', 'wide', ['down', 'down', 'inward'], {
        offset: { x: -0.02, y: 0.03, z: -0.05 },
      }),
      easier: {
        cue: createSidedCue(`${TEXT}.cues.skim`),
        leftFoot: { ...READY.left, z: 0.06, pitch: -10, lift: 0.015 },
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.land`,
      stance: CORNER_HEEL,
      weight: [5, 95],
      ...TOWARD_CORNER,
      leftHand: placeHand('ribs', 'wide', 'down', { offset: { x: -0.07, z: -0.03 } }),
      easier: { leftFoot: SHORT_STEP_AHEAD },
    },
    {
      seconds: 1.8,
      breath: 'exhale',
      stance: CORNER_BOW,
      weight: [70, 30],
      ...TOWARD_CORNER,
      leftHand: FLOAT,
      easier: { leftFoot: SHORT_STEP_AHEAD },
    },
    {
      seconds: 2.2,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: CORNER_HEEL,
      weight: [15, 85],
      ...TOWARD_CORNER,
      leftHand: FLOAT,
      easier: { leftFoot: SHORT_STEP_AHEAD },
    },
    { seconds: 2.2, breath: 'exhale', cue: `${TEXT}.cues.return`, stance: READY, leftHand: FLOAT },
  ],
  neutralPose: { stance: READY, leftHand: FLOAT },
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    bestAngle: 'profile',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({
      ...FACING_FRONT,
      sink: SOFT,
      leftHand: ON_SIDE_COUNTER,
      rightHand: FLOAT,
    }),
  },
});
