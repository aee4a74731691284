import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenCornerStep } from '../vocabulary/adjustments';
import { BESIDE_EAR, BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { CORNER_BOW, CORNER_HEEL, READY, READY_T_STEP, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.brushKnee';

export const BRUSH_KNEE = defineMove({
  id: 'brush-knee',
  text: TEXT,
  traditionalName: { chinese: '搂膝拗步', pinyin: 'lōu xī ào bù' },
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
      leftHand: placeHand('chest', 'nearAcross', 'down'),
      rightHand: placeHand('face', 'wide', ['up', 'up', 'inward'], {
        offset: { x: -0.06, y: -0.01 },
      }),
      gaze: { turn: -45 },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: CORNER_HEEL,
      weight: [5, 95],
      waist: 12,
      leftHand: placeHand('belly', 'midCenter', 'down'),
      rightHand: BESIDE_EAR,
      gaze: { turn: 35 },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.push`,
      isStill: true,
      stance: CORNER_BOW,
      weight: [70, 30],
      waist: 58,
      leftHand: BESIDE_HIP,
      rightHand: placeHand('shoulder', 'farCenter', 'front', {
        offset: { x: -0.01, y: 0.01, z: 0.02 },
      }),
      gaze: { turn: 60 },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: CORNER_HEEL,
      weight: [15, 85],
      waist: 35,
      leftHand: placeHand('ribs', 'diagonal', 'up', { offset: { y: -0.02, z: -0.06 } }),
      rightHand: placeHand('chest', 'midCenter', 'inward', { offset: { x: -0.03, y: 0.05 } }),
      gaze: { turn: 50 },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.gather`),
      stance: READY,
      waist: 24,
      leftHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.03, y: -0.02 } }),
      rightHand: placeHand('chest', 'nearAcross', 'down', { offset: { y: 0.03, z: 0.02 } }),
      gaze: { turn: 48 },
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenCornerStep },
});
