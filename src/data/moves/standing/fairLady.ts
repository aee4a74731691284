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

const TEXT = 'movesStanding.fairLady';

export const FAIR_LADY = defineMove({
  id: 'fair-lady',
  text: TEXT,
  traditionalName: { chinese: '玉女穿梭', pinyin: 'yù nǚ chuān suō' },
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
      waist: -20,
      leftHand: BALL_BOTTOM,
      rightHand: BALL_TOP,
      gaze: 'rightHand',
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: CORNER_HEEL,
      weight: [5, 95],
      waist: 10,
      leftHand: placeHand('shoulder', 'midCenter', 'back', {
        offset: { x: 0.03, y: -0.02 },
        elbow: ['down', 'outward'],
      }),
      rightHand: placeHand('ribs', 'near', ['front', 'down'], { offset: { x: 0.04 } }),
      gaze: { turn: 30 },
      easier: { leftHand: placeHand('chest', 'midCenter', 'back') },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      isStill: true,
      stance: CORNER_BOW,
      weight: [70, 30],
      waist: 38,
      leftHand: placeHand('brow', 'near', ['front', 'front', 'up'], {
        offset: { x: -0.01, y: 0.055, z: -0.03 },
        fingers: ['inward', 'inward', 'up'],
        elbow: ['outward', 'down'],
      }),
      rightHand: placeHand('shoulder', 'farCenter', 'front', { offset: { x: -0.08, y: -0.02 } }),
      gaze: { turn: 48 },
      easier: {
        leftHand: placeHand('face', 'mid', ['front', 'front', 'down'], {
          offset: { x: 0.03, z: -0.05 },
          elbow: ['outward', 'down'],
        }),
        rightHand: placeHand('ribs', 'farCenter', 'front', {
          offset: { x: -0.05, y: 0.03, z: -0.03 },
        }),
      },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: CORNER_HEEL,
      weight: [15, 85],
      waist: 25,
      leftHand: placeHand('shoulder', 'mid', 'down', { offset: { x: 0.06, y: -0.02 } }),
      rightHand: placeHand('belly', 'mid', 'up', { offset: { y: 0.03, z: -0.03 } }),
      gaze: 'leftHand',
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: READY,
      waist: 20,
      leftHand: WIDE_BALL_TOP,
      rightHand: WIDE_BALL_BOTTOM,
      gaze: 'leftHand',
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenCornerStep },
});
