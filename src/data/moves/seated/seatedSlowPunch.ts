import type { HandTarget } from '@/figure/pose';

import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedSlowPunch';
const FIST_AT_WAIST = placeHand('belly', 'side', 'inward', {
  shape: 'fist',
  elbow: ['back', 'back', 'outward'],
  offset: { x: -0.07, y: 0.04, z: -0.01 },
});

function loosenFist(hand: HandTarget): HandTarget {
  return { ...hand, shape: 'cupped' };
}

export const SEATED_SLOW_PUNCH = defineMove({
  id: 'seated-slow-punch',
  text: TEXT,
  traditionalName: { chinese: '攒拳怒目增气力', pinyin: 'cuán quán nù mù zēng qì lì' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 48,
  loads: ['shoulders', 'wrists'],
  poses: [
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.drawBack`,
      stance: SEATED,
      leftHand: FIST_AT_WAIST,
    },
    {
      seconds: 3.4,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.punch`),
      isStill: true,
      stance: SEATED,
      waist: -10,
      leftHand: placeHand('shoulder', 'far', 'inward', {
        shape: 'fist',
        offset: { x: 0.04, y: -0.01, z: 0.02 },
      }),
      rightHand: FIST_AT_WAIST,
      gaze: 'leftHand',
    },
    {
      seconds: 1.3,
      breath: 'inhale',
      cue: `${TEXT}.cues.circle`,
      stance: SEATED,
      waist: -10,
      leftHand: placeHand('shoulder', 'far', ['outward', 'outward', 'down'], {
        shape: 'spread',
        elbow: ['outward', 'outward', 'down'],
        offset: { x: 0.04, z: 0.02 },
      }),
      rightHand: FIST_AT_WAIST,
      gaze: 'leftHand',
      easier: {
        cue: `${TEXT}.cues.soften`,
        leftHand: placeHand('chest', 'far', 'inward', { offset: { x: 0.04, y: 0.04, z: -0.01 } }),
      },
    },
    {
      seconds: 1.8,
      breath: 'inhale',
      stance: SEATED,
      waist: -5,
      leftHand: placeHand('chest', 'mid', 'up', { shape: 'cupped', offset: { x: 0.02, z: 0.04 } }),
      rightHand: FIST_AT_WAIST,
      gaze: 'leftHand',
      easier: { leftHand: placeHand('ribs', 'mid', 'inward', { offset: { x: 0.02, y: 0.02 } }) },
    },
  ],
  easier: {
    adjustPose: ({ leftHand, rightHand = leftHand }) => ({
      leftHand: loosenFist(leftHand),
      rightHand: loosenFist(rightHand),
    }),
  },
});
