import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BESIDE_HIP, ON_SIDE_COUNTER, placeHand } from '../vocabulary/hands';
import { HOME, ONE_LEG, SOFT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.goldenRooster';

export const GOLDEN_ROOSTER = defineMove({
  id: 'golden-rooster',
  text: TEXT,
  traditionalName: { chinese: '金鸡独立', pinyin: 'jīn jī dú lì' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'threeQuarter',
  defaultSec: 48,
  loads: ['knees', 'hips', 'balance'],
  isOneLegged: true,
  poses: [
    { seconds: 1.5, breath: 'exhale', stance: HOME, leftHand: BESIDE_HIP },
    {
      seconds: 1.8,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.shift`),
      stance: T_STEP,
      weight: [0, 100],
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
      leftHand: placeHand('face', 'mid', 'inward', { fingers: 'up', offset: { y: -0.02 } }),
      rightHand: BESIDE_HIP,
      easier: {
        cue: createSidedCue(`${TEXT}.cues.liftHeel`),
        stance: T_STEP,
        sink: SOFT,
        leftFoot: { pitch: -42 },
      },
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: T_STEP,
      weight: [0, 100],
      leftHand: placeHand('belly', 'mid', 'down'),
      rightHand: BESIDE_HIP,
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: ({ leftHand }) => ({ leftHand: ON_SIDE_COUNTER, rightHand: leftHand }),
  },
});
