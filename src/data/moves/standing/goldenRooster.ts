import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { FACING_FRONT } from '../vocabulary/adjustments';
import { BESIDE_HIP, ON_SIDE_COUNTER, placeHand } from '../vocabulary/hands';
import { ONE_LEG, READY, READY_T_STEP, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.goldenRooster';

export const GOLDEN_ROOSTER = defineMove({
  id: 'golden-rooster',
  text: TEXT,
  traditionalName: { chinese: '金鸡独立', pinyin: 'jīn jī dú lì' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['knees', 'hips', 'balance'],
  nearbyEquipment: 'counter',
  isOneLegged: true,
  poses: [
    { seconds: 1.5, breath: 'exhale', stance: READY, leftHand: BESIDE_HIP },
    {
      seconds: 1.8,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.shift`),
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 15,
      gaze: { turn: 15 },
      leftHand: placeHand('belly', 'near', 'inward'),
      rightHand: BESIDE_HIP,
    },
    {
      seconds: 2.3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      stance: ONE_LEG,
      weight: [0, 100],
      waist: 32,
      pelvisTurn: 32,
      gaze: { turn: 32 },
      leftHand: placeHand('face', 'mid', 'inward', {
        fingers: 'up',
        offset: { x: 0.02, y: -0.01 },
      }),
      rightHand: BESIDE_HIP,
      easier: {
        cue: createSidedCue(`${TEXT}.cues.liftHeel`),
        stance: READY_T_STEP,
        sink: SOFT,
        leftFoot: { pitch: -42 },
      },
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 15,
      gaze: { turn: 15 },
      leftHand: placeHand('belly', 'mid', 'down'),
      rightHand: BESIDE_HIP,
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    bestAngle: 'profile',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: ({ leftHand }) => ({
      ...FACING_FRONT,
      leftHand: ON_SIDE_COUNTER,
      rightHand: leftHand,
    }),
  },
});
