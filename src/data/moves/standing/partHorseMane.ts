import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenCornerStep } from '../vocabulary/adjustments';
import {
  BALL_BOTTOM,
  BALL_TOP,
  HANG,
  placeHand,
  WIDE_BALL_BOTTOM,
  WIDE_BALL_TOP,
} from '../vocabulary/hands';
import { CORNER_BOW, CORNER_HEEL, READY, READY_T_STEP, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.partHorseMane';

/** Level with the hip, where it shows beside the turned trunk. */
const TRAILING_HAND = placeHand('hip', 'side', 'down', {
  offset: { x: 0.06, y: 0.01, z: -0.06 },
  fingers: ['outward', 'outward', 'front'],
});

export const PART_HORSE_MANE = defineMove({
  id: 'part-horse-mane',
  text: TEXT,
  traditionalName: { chinese: '野马分鬃', pinyin: 'yě mǎ fēn zōng' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'corner',
  defaultSec: 72,
  loads: ['knees', 'hips', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 1.5,
      breath: 'exhale',
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: -15,
      leftHand: BALL_BOTTOM,
      rightHand: BALL_TOP,
      gaze: { turn: -15, nod: 6 },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: CORNER_HEEL,
      weight: [5, 95],
      waist: 18,
      leftHand: placeHand('ribs', 'nearCenter', ['up', 'up', 'back'], {
        offset: { y: -0.02, z: 0.02 },
      }),
      rightHand: placeHand('chest', 'nearCenter', 'down'),
      gaze: { turn: 40 },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.part`,
      isStill: true,
      stance: CORNER_BOW,
      weight: [70, 30],
      waist: 42,
      leftHand: placeHand('face', 'far', ['up', 'up', 'back'], {
        offset: { x: 0.03, y: -0.03, z: -0.04 },
      }),
      rightHand: TRAILING_HAND,
      gaze: { turn: 55 },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: CORNER_HEEL,
      weight: [15, 85],
      waist: 32,
      leftHand: placeHand('chest', 'mid', 'down', { offset: { x: 0.02, y: 0.05, z: 0.02 } }),
      rightHand: placeHand('belly', 'near', ['up', 'inward'], { offset: { y: -0.03 } }),
      gaze: { turn: 40, nod: 4 },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: READY,
      waist: 20,
      leftHand: WIDE_BALL_TOP,
      rightHand: WIDE_BALL_BOTTOM,
      gaze: { turn: 22, nod: 6 },
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenCornerStep },
});
