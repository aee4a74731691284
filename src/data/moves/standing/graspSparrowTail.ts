import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenCornerStep } from '../vocabulary/adjustments';
import { BALL_BOTTOM, BALL_TOP, BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { CORNER_BOW, CORNER_HEEL, READY, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.graspSparrowTail';

const FORWARD = { stance: CORNER_BOW, weight: [70, 30], waist: 58, gaze: { turn: 60 } } as const;

export const GRASP_SPARROW_TAIL = defineMove({
  id: 'grasp-sparrow-tail',
  text: TEXT,
  traditionalName: { chinese: '揽雀尾', pinyin: 'lǎn què wěi' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'corner',
  defaultSec: 72,
  loads: ['knees', 'hips', 'shoulders', 'wrists', 'balance'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      stance: CORNER_HEEL,
      weight: [15, 85],
      waist: 8,
      leftHand: BALL_BOTTOM,
      rightHand: BALL_TOP,
      gaze: { turn: 12, nod: 6 },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.wardOff`),
      isStill: true,
      ...FORWARD,
      waist: 22,
      leftHand: placeHand('shoulder', 'mid', 'back', {
        offset: { x: 0.02, y: 0.015, z: 0.01 },
        fingers: 'inward',
        elbow: ['outward', 'down'],
      }),
      rightHand: BESIDE_HIP,
    },
    {
      seconds: 1.2,
      breath: 'exhale',
      cue: `${TEXT}.cues.rollBack`,
      ...FORWARD,
      leftHand: placeHand('shoulder', 'far', ['down', 'down', 'front'], {
        offset: { y: 0.02, z: -0.02 },
      }),
      rightHand: placeHand('chest', 'midCenter', 'up', { offset: { x: -0.03, y: -0.04 } }),
    },
    {
      seconds: 2.4,
      breath: 'inhale',
      stance: CORNER_BOW,
      weight: [25, 75],
      waist: -8,
      leftHand: placeHand('ribs', 'nearCenter', ['down', 'back'], {
        offset: { x: -0.03, y: 0.02, z: 0.02 },
      }),
      rightHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.12, y: -0.05 } }),
      gaze: { turn: -25 },
    },
    {
      seconds: 2.2,
      breath: 'exhale',
      cue: `${TEXT}.cues.press`,
      ...FORWARD,
      leftHand: placeHand('chest', 'farCenter', 'back', {
        offset: { x: 0.01, y: 0.1, z: 0.02 },
        elbow: ['outward', 'down', 'down'],
      }),
      rightHand: placeHand('chest', 'midCenter', 'front', {
        offset: { x: -0.01, y: 0.055, z: 0.035 },
      }),
    },
    {
      seconds: 1,
      breath: 'inhale',
      cue: `${TEXT}.cues.push`,
      ...FORWARD,
      weight: [60, 40],
      leftHand: placeHand('shoulder', 'far', 'down', { offset: { y: -0.02, z: -0.02 } }),
    },
    {
      seconds: 1.7,
      breath: 'inhale',
      stance: CORNER_HEEL,
      weight: [15, 85],
      waist: 50,
      leftHand: placeHand('ribs', 'near', ['down', 'down', 'front'], { offset: { y: -0.03 } }),
      gaze: FORWARD.gaze,
    },
    {
      seconds: 2,
      breath: 'exhale',
      ...FORWARD,
      leftHand: placeHand('shoulder', 'far', 'front', { offset: { x: -0.02, z: -0.03 } }),
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenCornerStep },
});
