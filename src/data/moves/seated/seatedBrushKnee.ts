import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BESIDE_EAR, LAP, placeHand } from '../vocabulary/hands';
import { HEEL_ONLY, SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedBrushKnee';
const FOOT_FORWARD = { x: 0.17, z: 0.33, turnOut: 25 };

export const SEATED_BRUSH_KNEE = defineMove({
  id: 'seated-brush-knee',
  text: TEXT,
  traditionalName: { chinese: '搂膝拗步', pinyin: 'lōu xī ào bù' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 64,
  loads: ['shoulders', 'back', 'wrists'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      stance: SEATED,
      weight: [45, 55],
      waist: -25,
      leftHand: placeHand('chest', 'nearAcross', 'down'),
      rightHand: placeHand('face', 'wide', 'up', { offset: { x: -0.1, y: -0.03 } }),
      gaze: { turn: -38 },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: SEATED,
      leftFoot: { ...FOOT_FORWARD, ...HEEL_ONLY },
      weight: [45, 55],
      waist: -10,
      leftHand: placeHand('belly', 'midCenter', 'down', { offset: { y: 0.03 } }),
      rightHand: BESIDE_EAR,
      easier: { cue: createSidedCue(`${TEXT}.cues.handToEar`) },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.push`,
      isStill: true,
      stance: SEATED,
      leftFoot: FOOT_FORWARD,
      weight: [55, 45],
      waist: 18,
      leftHand: placeHand('hip', 'side', 'down', {
        fingers: 'front',
        offset: { x: 0.02, y: 0.035, z: 0.06 },
      }),
      rightHand: placeHand('shoulder', 'far', 'front', {
        fingers: 'up',
        offset: { x: -0.15, y: 0.02, z: -0.03 },
      }),
      gaze: { turn: 25 },
      easier: {
        rightHand: placeHand('ribs', 'far', ['front', 'front', 'down'], {
          offset: { x: -0.13, y: 0.06, z: -0.05 },
        }),
      },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.turn`),
      stance: SEATED,
      waist: 22,
      leftHand: placeHand('ribs', 'wide', 'up', { offset: { x: -0.11 } }),
      rightHand: placeHand('chest', 'midCenter', 'inward', { offset: { y: 0.04 } }),
      gaze: { turn: 32 },
    },
  ],
  neutralPose: { stance: SEATED, leftHand: LAP },
  easier: { adjustPose: () => ({ leftFoot: SEATED.left }) },
});
