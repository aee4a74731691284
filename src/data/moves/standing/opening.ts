import { defineMove } from '../defineMove';
import { placeHand } from '../vocabulary/hands';
import { PARALLEL, SOFT, SUNK, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesStanding.opening';

export const OPENING = defineMove({
  id: 'opening',
  text: TEXT,
  traditionalName: { chinese: '起势', pinyin: 'qǐ shì' },
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'side',
  defaultSec: 40,
  loads: ['shoulders', 'knees'],
  poses: [
    {
      seconds: 2.2,
      breath: 'exhale',
      stance: PARALLEL,
      sink: SUNK,
      leftHand: placeHand('hip', 'near', 'down'),
      easier: { sink: SOFT },
    },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.rise`,
      isStill: true,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'far', ['down', 'down', 'down', 'back'], {
        offset: { x: 0.02, z: 0.02 },
      }),
      easier: { leftHand: placeHand('ribs', 'far', ['down', 'down', 'back']) },
    },
    {
      seconds: 1.8,
      breath: 'exhale',
      cue: `${TEXT}.cues.sink`,
      stance: PARALLEL,
      sink: SOFT,
      leftHand: placeHand('chest', 'mid', ['down', 'down', 'front'], {
        offset: { y: -0.02, z: 0.03 },
      }),
      easier: { sink: UPRIGHT, leftHand: placeHand('belly', 'mid', 'down') },
    },
  ],
});
