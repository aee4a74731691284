import { defineMove } from '../defineMove';
import { placeHand } from '../vocabulary/hands';
import { PARALLEL, SOFT, SUNK } from '../vocabulary/stances';

const TEXT = 'movesStanding.openChest';

export const OPEN_CHEST = defineMove({
  id: 'open-chest',
  text: TEXT,
  traditionalName: { chinese: '开阔胸怀', pinyin: 'kāi kuò xiōng huái' },
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'threeQuarter',
  defaultSec: 50,
  loads: ['shoulders', 'knees'],
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: PARALLEL,
      sink: SUNK,
      leftHand: placeHand('hip', 'near', 'down'),
      easier: { sink: SOFT },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.rise`,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'far', 'inward'),
      easier: { leftHand: placeHand('ribs', 'mid', 'inward') },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.open`,
      isStill: true,
      stance: PARALLEL,
      arch: 3,
      leftHand: placeHand('shoulder', 'wide', 'front'),
      easier: { leftHand: placeHand('ribs', 'wide', 'front') },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.close`,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'far', ['inward', 'down']),
      easier: { leftHand: placeHand('ribs', 'mid', ['inward', 'down']) },
    },
  ],
});
