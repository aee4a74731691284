import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedHeavenEarth';
const ABOVE_LAP = { elbow: ['down', 'outward'], offset: { x: -0.035, y: 0.03, z: -0.02 } } as const;
const PASSING_FACE = placeHand('face', 'near', ['back', 'inward'], {
  elbow: ['down', 'outward'],
  offset: { x: -0.02, y: -0.03, z: 0.02 },
});
const PASSING_CHEST = placeHand('chest', 'near', ['back', 'inward'], {
  offset: { y: 0.04, z: 0.02 },
});
const TURNED_DOWN = placeHand('belly', 'near', 'down', { offset: { x: 0.02, y: 0.035 } });

export const SEATED_HEAVEN_EARTH = defineMove({
  id: 'seated-heaven-earth',
  text: TEXT,
  traditionalName: { chinese: '调理脾胃须单举', pinyin: 'tiáo lǐ pí wèi xū dān jǔ' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['shoulders', 'wrists'],
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      stance: SEATED,
      leftHand: placeHand('belly', 'near', 'up', ABOVE_LAP),
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: SEATED,
      leftHand: PASSING_FACE,
      rightHand: TURNED_DOWN,
      easier: { leftHand: PASSING_CHEST },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.press`,
      isStill: true,
      stance: SEATED,
      arch: 3,
      leftHand: placeHand('overhead', 'side', 'up', {
        fingers: 'inward',
        elbow: 'outward',
        shape: 'flat',
        offset: { x: -0.1, z: -0.03 },
      }),
      rightHand: placeHand('hip', 'side', 'down', {
        fingers: ['front', 'front', 'outward'],
        shape: 'flat',
        offset: { x: 0.04, y: -0.02 },
      }),
      easier: {
        leftHand: placeHand('brow', 'near', ['front', 'inward'], {
          offset: { x: 0.05, y: -0.03, z: 0.02 },
        }),
        rightHand: placeHand('hip', 'side', ['down', 'down', 'back'], {
          offset: { x: 0.03, y: 0.01, z: 0.08 },
        }),
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: SEATED,
      leftHand: PASSING_FACE,
      rightHand: placeHand('belly', 'near', 'inward', { offset: { x: 0.04, y: 0.02, z: -0.02 } }),
      easier: { leftHand: PASSING_CHEST },
    },
  ],
});
