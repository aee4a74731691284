import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HANG, ON_SIDE_COUNTER, placeHand } from '../vocabulary/hands';
import { BACK, BALL_ONLY, HOME, SOFT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkBackward';

/** Hands ahead of the body counterbalance the leg that reaches back. */
const HAND_AHEAD = placeHand('belly', 'mid', 'down', { offset: { x: 0.03, y: 0.02 } });

export const WALK_BACKWARD = defineMove({
  id: 'walk-backward',
  text: TEXT,
  traditionalName: { chinese: '退步', pinyin: 'tuì bù' },
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'profile',
  defaultSec: 64,
  loads: ['knees', 'hips', 'balance'],
  poses: [
    { seconds: 1.2, breath: 'exhale', stance: T_STEP, weight: [0, 100], leftHand: HAND_AHEAD },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.reach`),
      isStill: true,
      stance: BACK,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
      leftHand: HAND_AHEAD,
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: BACK,
      weight: [90, 10],
      waist: 10,
      leftHand: HAND_AHEAD,
      easier: {
        cue: `${TEXT}.cues.lift`,
        leftFoot: { ...BALL_ONLY, z: -0.1, lift: 0.015 },
        weight: [0, 100],
        waist: 0,
      },
    },
    {
      seconds: 2.3,
      breath: 'inhale',
      cue: `${TEXT}.cues.shift`,
      stance: BACK,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
      leftHand: HAND_AHEAD,
      easier: { cue: `${TEXT}.cues.tap` },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.return`,
      stance: HOME,
      leftHand: HAND_AHEAD,
    },
  ],
  neutralPose: { stance: HOME, leftHand: HAND_AHEAD },
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ sink: SOFT, leftHand: ON_SIDE_COUNTER, rightHand: HANG }),
  },
});
