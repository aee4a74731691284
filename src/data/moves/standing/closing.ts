import { defineMove } from '../defineMove';
import { HANG, placeHand } from '../vocabulary/hands';
import { PARALLEL, SUNK, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesStanding.closing';

export const CLOSING = defineMove({
  id: 'closing',
  text: TEXT,
  traditionalName: { chinese: '十字手、收势', pinyin: 'shí zì shǒu, shōu shì' },
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'nearFront',
  defaultSec: 42,
  loads: ['shoulders', 'knees'],
  poses: [
    { seconds: 2, breath: 'exhale', stance: PARALLEL, leftHand: HANG },
    {
      seconds: 3.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.open`,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'wide', 'front'),
      easier: { leftHand: placeHand('ribs', 'wide', ['front', 'up'], { offset: { x: -0.06 } }) },
    },
    {
      seconds: 3.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.scoop`,
      stance: PARALLEL,
      sink: SUNK,
      leftHand: placeHand('belly', 'midCenter', 'up', { offset: { x: 0.04 } }),
      rightHand: placeHand('belly', 'midCenter', 'up', { offset: { x: 0.04, y: -0.025 } }),
      easier: { sink: UPRIGHT },
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.cross`,
      isStill: true,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'midAcross', 'back', {
        offset: { x: 0.03, y: -0.025, z: -0.04 },
      }),
      rightHand: placeHand('shoulder', 'midAcross', 'back', { offset: { x: 0.03, y: -0.025 } }),
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: PARALLEL,
      leftHand: placeHand('chest', 'far', 'down'),
      easier: { leftHand: placeHand('ribs', 'mid', 'down') },
    },
  ],
});
