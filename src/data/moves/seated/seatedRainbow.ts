import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { LAP, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedRainbow';

export const SEATED_RAINBOW = defineMove({
  id: 'seated-rainbow',
  text: TEXT,
  traditionalName: { chinese: '挥舞彩虹', pinyin: 'huī wǔ cǎi hóng' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['shoulders', 'back', 'neck'],
  poses: [
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.center`,
      stance: SEATED,
      leftHand: placeHand('overhead', 'side', 'inward', { elbow: 'outward', offset: { x: -0.04 } }),
      easier: { leftHand: placeHand('chest', 'mid', 'inward', { offset: { y: 0.05 } }) },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.sway`),
      stance: SEATED,
      weight: [45, 55],
      waist: 5,
      sideBend: 6,
      leftHand: placeHand('brow', 'wide', ['up', 'inward'], { offset: { x: -0.07, y: 0.04 } }),
      rightHand: placeHand('overhead', 'side', ['inward', 'inward', 'down'], {
        elbow: 'outward',
        offset: { x: -0.1, y: -0.01 },
      }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'mid', ['up', 'inward'], { offset: { x: 0.11, y: 0.03 } }),
        rightHand: placeHand('chest', 'midCenter', ['down', 'inward'], { offset: { y: 0.06 } }),
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      isStill: true,
      stance: SEATED,
      weight: [40, 60],
      waist: 10,
      sideBend: 12,
      leftHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.03, y: 0.07 } }),
      rightHand: placeHand('overhead', 'side', 'down', {
        fingers: 'inward',
        elbow: 'outward',
        offset: { x: -0.14, y: -0.035, z: -0.01 },
      }),
      gaze: 'leftHand',
      easier: {
        leftHand: placeHand('chest', 'diagonal', 'up', { offset: { y: -0.02, z: -0.03 } }),
        rightHand: placeHand('chest', 'midAcross', 'down', { offset: { y: 0.03 } }),
      },
    },
  ],
  neutralPose: { stance: SEATED, leftHand: LAP },
  easier: { setupKey: `${TEXT}.easierSetup`, adjustPose: () => ({ sideBend: 0 }) },
});
