import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { BESIDE_EAR, BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { BOW, HEEL, HOME, SOFT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.brushKnee';

export const BRUSH_KNEE = defineMove({
  id: 'brush-knee',
  text: TEXT,
  traditionalName: { chinese: '搂膝拗步', pinyin: 'lōu xī ào bù' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 72,
  loads: ['knees', 'hips', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 1.5,
      breath: 'exhale',
      stance: T_STEP,
      weight: [0, 100],
      waist: -28,
      leftHand: placeHand('chest', 'nearAcross', 'down'),
      rightHand: placeHand('face', 'wide', 'up', { offset: { x: -0.05, y: -0.03 } }),
      gaze: 'rightHand',
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: HEEL,
      weight: [5, 95],
      waist: -20,
      leftHand: placeHand('belly', 'midCenter', 'down'),
      rightHand: BESIDE_EAR,
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.push`,
      isStill: true,
      stance: BOW,
      weight: [70, 30],
      leftHand: BESIDE_HIP,
      rightHand: placeHand('shoulder', 'far', 'front', { offset: { x: -0.02, z: -0.02 } }),
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: HEEL,
      weight: [15, 85],
      waist: 10,
      leftHand: placeHand('ribs', 'wide', 'up'),
      rightHand: placeHand('chest', 'midCenter', 'inward'),
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.gather`),
      stance: HOME,
      waist: 20,
      leftHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.02 } }),
      rightHand: placeHand('chest', 'nearAcross', 'down'),
      gaze: 'leftHand',
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenStep },
});
