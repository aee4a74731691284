import { defineMove } from '../defineMove';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedSettle';
const FINGERS_INWARD = {
  fingers: 'inward',
  elbow: ['down', 'outward'],
  offset: { x: -0.015, y: 0.035 },
} as const;

export const SEATED_SETTLE = defineMove({
  id: 'seated-settle',
  text: TEXT,
  traditionalName: { chinese: '按掌平气', pinyin: 'àn zhǎng píng qì' },
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'nearFront',
  defaultSec: 50,
  loads: ['shoulders'],
  poses: [
    {
      seconds: 1.4,
      breath: 'exhale',
      stance: SEATED,
      leftHand: placeHand('belly', 'near', 'up', FINGERS_INWARD),
    },
    {
      seconds: 4.6,
      breath: 'inhale',
      cue: `${TEXT}.cues.lift`,
      stance: SEATED,
      leftHand: placeHand('shoulder', 'near', 'up', {
        fingers: ['inward', 'inward', 'front'],
        offset: { y: -0.03, z: 0.03 },
      }),
      easier: { leftHand: placeHand('ribs', 'near', 'up', FINGERS_INWARD) },
    },
    {
      seconds: 1.8,
      breath: 'exhale',
      cue: `${TEXT}.cues.press`,
      isStill: true,
      stance: SEATED,
      leftHand: placeHand('chest', 'near', 'down', FINGERS_INWARD),
      easier: { leftHand: placeHand('ribs', 'near', 'down', FINGERS_INWARD) },
    },
    {
      seconds: 2.2,
      breath: 'exhale',
      stance: SEATED,
      leftHand: placeHand('belly', 'near', 'down', FINGERS_INWARD),
      gaze: { nod: 10 },
    },
  ],
});
