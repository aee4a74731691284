import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { CORNER_HEEL, READY, READY_T_STEP, SOFT, SOLE_FLAT } from '../vocabulary/stances';

const TEXT = 'movesStanding.playLute';

const SHORT_STEP = { x: 0.17, z: 0.07 };

export const PLAY_LUTE = defineMove({
  id: 'play-lute',
  text: TEXT,
  traditionalName: { chinese: '手挥琵琶', pinyin: 'shǒu huī pí pá' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'corner',
  defaultSec: 48,
  loads: ['knees', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 40,
      leftHand: BESIDE_HIP,
      rightHand: placeHand('chest', 'farCenter', 'front', { offset: { x: -0.04, y: 0.04 } }),
      gaze: { turn: 45 },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 8,
      leftHand: placeHand('chest', 'diagonal', 'down', { offset: { x: 0.05, y: 0.02, z: -0.04 } }),
      rightHand: placeHand('chest', 'near', 'down', { offset: { z: 0.03 } }),
      gaze: { turn: 35 },
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.hold`),
      isStill: true,
      stance: CORNER_HEEL,
      leftFoot: SHORT_STEP,
      weight: [10, 90],
      waist: 42,
      leftHand: placeHand('face', 'far', 'inward', {
        offset: { x: 0.09, y: -0.02, z: -0.02 },
        fingers: ['up', 'front'],
      }),
      rightHand: placeHand('chest', 'nearAcross', ['inward', 'back'], {
        offset: { x: 0.02, y: -0.01, z: 0.03 },
        fingers: ['up', 'front', 'inward'],
      }),
      gaze: { turn: 56 },
      easier: { leftFoot: { ...SHORT_STEP, ...SOLE_FLAT }, weight: [30, 70] },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.release`),
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 15,
      leftHand: placeHand('ribs', 'mid', 'down', { offset: { x: 0.03 } }),
      rightHand: placeHand('chest', 'near', ['down', 'front'], { offset: { z: 0.02 } }),
      gaze: { turn: 35 },
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: () => ({ sink: SOFT }) },
});
