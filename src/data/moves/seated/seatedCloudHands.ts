import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { LAP, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedCloudHands';

export const SEATED_CLOUD_HANDS = defineMove({
  id: 'seated-cloud-hands',
  text: TEXT,
  traditionalName: { chinese: '云手', pinyin: 'yún shǒu' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 60,
  loads: ['shoulders', 'back'],
  repetitionsPerBreath: 1,
  poses: [
    {
      seconds: 1.8,
      cue: `${TEXT}.cues.change`,
      stance: SEATED,
      weight: [40, 60],
      waist: -25,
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
      stance: SEATED,
      leftHand: placeHand('face', 'midCenter', 'back', {
        offset: { x: 0.065, y: -0.025 },
        elbow: ['down', 'outward'],
      }),
      rightHand: placeHand('belly', 'near', ['back', 'inward'], { offset: { x: -0.05, y: 0.035 } }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'midCenter', 'back', { offset: { x: 0.04, y: 0.04 } }),
      },
    },
    {
      seconds: 1.6,
      isStill: true,
      stance: SEATED,
      weight: [60, 40],
      waist: 25,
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
  neutralPose: { stance: SEATED, leftHand: LAP },
  easier: { adjustPose: halveTurn },
});
