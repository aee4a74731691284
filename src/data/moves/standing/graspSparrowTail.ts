import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { BALL_BOTTOM, BALL_TOP, BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { BOW, HEEL, HOME, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.graspSparrowTail';

export const GRASP_SPARROW_TAIL = defineMove({
  id: 'grasp-sparrow-tail',
  text: TEXT,
  traditionalName: { chinese: '揽雀尾', pinyin: 'lǎn què wěi' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'profile',
  defaultSec: 72,
  loads: ['knees', 'hips', 'shoulders', 'wrists', 'balance'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      stance: HEEL,
      weight: [15, 85],
      waist: -25,
      leftHand: BALL_BOTTOM,
      rightHand: BALL_TOP,
      gaze: 'rightHand',
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.wardOff`),
      stance: BOW,
      weight: [70, 30],
      leftHand: placeHand('shoulder', 'midCenter', 'back', {
        offset: { y: -0.02, z: 0.03 },
        elbow: ['outward', 'outward', 'down'],
      }),
      rightHand: BESIDE_HIP,
    },
    {
      seconds: 1.2,
      breath: 'exhale',
      cue: `${TEXT}.cues.rollBack`,
      isStill: true,
      stance: BOW,
      weight: [70, 30],
      waist: 10,
      leftHand: placeHand('shoulder', 'far', 'down', { offset: { x: -0.03 } }),
      rightHand: placeHand('chest', 'midCenter', 'up', { offset: { y: -0.03, z: -0.02 } }),
      gaze: 'leftHand',
    },
    {
      seconds: 2.2,
      breath: 'inhale',
      stance: BOW,
      weight: [25, 75],
      waist: -45,
      leftHand: placeHand('ribs', 'midCenter', ['down', 'back'], { offset: { y: 0.03 } }),
      rightHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.12, y: -0.02, z: -0.04 } }),
      gaze: 'rightHand',
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: `${TEXT}.cues.press`,
      stance: BOW,
      weight: [70, 30],
      leftHand: placeHand('chest', 'farCenter', 'back', {
        offset: { x: -0.03, y: 0.04, z: -0.01 },
        elbow: ['outward', 'down'],
      }),
      rightHand: placeHand('chest', 'midCenter', 'front', {
        offset: { x: -0.02, y: 0.05 },
      }),
    },
    {
      seconds: 1,
      breath: 'inhale',
      cue: `${TEXT}.cues.push`,
      stance: BOW,
      weight: [60, 40],
      leftHand: placeHand('shoulder', 'far', 'down', { offset: { y: -0.02, z: -0.02 } }),
    },
    {
      seconds: 1.7,
      breath: 'inhale',
      stance: HEEL,
      weight: [15, 85],
      leftHand: placeHand('ribs', 'near', ['down', 'down', 'front'], { offset: { y: -0.03 } }),
    },
    {
      seconds: 2,
      breath: 'exhale',
      stance: BOW,
      weight: [70, 30],
      leftHand: placeHand('shoulder', 'far', 'front', { offset: { z: -0.03 } }),
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenStep },
});
