import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { HANG, placeHand } from '../vocabulary/hands';
import { HORSE, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.cloudHands';

export const CLOUD_HANDS = defineMove({
  id: 'cloud-hands',
  text: TEXT,
  traditionalName: { chinese: '云手', pinyin: 'yún shǒu' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 60,
  loads: ['knees', 'shoulders', 'back'],
  repetitionsPerBreath: 1,
  poses: [
    {
      seconds: 1.8,
      cue: `${TEXT}.cues.change`,
      stance: HORSE,
      weight: [25, 75],
      waist: -35,
      leftHand: placeHand('shoulder', 'midAcross', 'back'),
      rightHand: placeHand('ribs', 'mid', ['down', 'down', 'front'], {
        offset: { x: 0.1, y: 0.02, z: -0.03 },
      }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'midAcross', 'back', { offset: { y: 0.02 } }),
        rightHand: placeHand('belly', 'mid', 'down', { offset: { x: 0.1, y: 0.03, z: -0.03 } }),
      },
    },
    {
      seconds: 1.6,
      cue: createSidedCue(`${TEXT}.cues.drift`),
      stance: HORSE,
      leftHand: placeHand('face', 'midCenter', 'back', {
        offset: { x: 0.065, y: -0.025 },
        elbow: ['down', 'outward'],
      }),
      rightHand: placeHand('belly', 'near', ['back', 'inward'], { offset: { x: -0.03, y: -0.03 } }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'midCenter', 'back', { offset: { x: 0.04, y: 0.04 } }),
      },
    },
    {
      seconds: 1.6,
      isStill: true,
      stance: HORSE,
      weight: [75, 25],
      waist: 35,
      leftHand: placeHand('face', 'mid', ['front', 'inward'], {
        offset: { x: 0.06, y: 0.01, z: -0.02 },
      }),
      rightHand: placeHand('ribs', 'nearAcross', ['back', 'up'], { offset: { y: -0.03 } }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'mid', ['front', 'inward'], {
          fingers: 'up',
          offset: { x: 0.12, y: 0.04, z: -0.03 },
        }),
      },
    },
  ],
  neutralPose: { stance: HORSE, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: (pose) => ({ ...halveTurn(pose), sink: SOFT }) },
});
