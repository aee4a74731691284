import { defineMove } from '../defineMove';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedRowBoat';

export const SEATED_ROW_BOAT = defineMove({
  id: 'seated-row-boat',
  text: TEXT,
  traditionalName: { chinese: '湖心划船', pinyin: 'hú xīn huá chuán' },
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'side',
  defaultSec: 48,
  loads: ['shoulders'],
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      stance: SEATED,
      leftHand: placeHand('hip', 'side', 'back', { offset: { x: 0.02, y: -0.04, z: -0.05 } }),
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.lift`,
      stance: SEATED,
      leftHand: placeHand('chest', 'wide', ['up', 'front'], { offset: { x: -0.05, z: 0.08 } }),
      easier: { leftHand: placeHand('belly', 'wide', 'front') },
    },
    {
      seconds: 2,
      breath: 'inhale',
      isStill: true,
      stance: SEATED,
      arch: 3,
      leftHand: placeHand('brow', 'near', 'front', { offset: { x: 0.07, y: 0.04, z: 0.06 } }),
      easier: { leftHand: placeHand('chest', 'near', ['front', 'down'], { offset: { x: 0.06 } }) },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.row`,
      stance: SEATED,
      hinge: 4,
      leftHand: placeHand('chest', 'far', 'down'),
      easier: { leftHand: placeHand('ribs', 'far', 'down') },
    },
  ],
});
