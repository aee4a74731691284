import { defineMove } from '../defineMove';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedOpenClose';

export const SEATED_OPEN_CLOSE = defineMove({
  id: 'seated-open-close',
  text: TEXT,
  traditionalName: { chinese: '开合手', pinyin: 'kāi hé shǒu' },
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'nearFront',
  defaultSec: 40,
  loads: ['shoulders', 'wrists'],
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      stance: SEATED,
      leftHand: placeHand('chest', 'near', 'inward', {
        fingers: ['up', 'up', 'front'],
        offset: { z: 0.03, x: -0.055, y: 0.02 },
      }),
      easier: { leftHand: placeHand('belly', 'mid', 'inward', { offset: { x: -0.055, y: 0.03 } }) },
    },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.open`,
      isStill: true,
      stance: SEATED,
      arch: 2,
      leftHand: placeHand('chest', 'near', 'inward', {
        fingers: ['up', 'up', 'front'],
        offset: { x: 0.085, y: 0.02, z: 0.03 },
      }),
      easier: { leftHand: placeHand('belly', 'mid', 'inward', { offset: { x: 0.085, y: 0.03 } }) },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.close`,
      stance: SEATED,
      leftHand: placeHand('chest', 'near', 'inward', {
        fingers: ['up', 'up', 'front'],
        offset: { z: 0.03, x: 0.01, y: 0.015 },
      }),
      easier: { leftHand: placeHand('belly', 'mid', 'inward', { offset: { y: 0.03 } }) },
    },
  ],
});
