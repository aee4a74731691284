import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { FLOAT, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedLookBack';
const HALF_OPEN = { offset: { x: -0.14, y: -0.03, z: -0.06 } };

export const SEATED_LOOK_BACK = defineMove({
  id: 'seated-look-back',
  text: TEXT,
  traditionalName: { chinese: '五劳七伤往后瞧', pinyin: 'wǔ láo qī shāng wǎng hòu qiáo' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['neck', 'shoulders'],
  poses: [
    { seconds: 2, breath: 'exhale', stance: SEATED, leftHand: FLOAT },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.roll`,
      stance: SEATED,
      leftHand: placeHand('hip', 'wide', 'front', HALF_OPEN),
      gaze: { turn: 15 },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.look`),
      isStill: true,
      stance: SEATED,
      arch: 4,
      shoulderForward: -0.012,
      leftHand: placeHand('hip', 'wide', ['outward', 'up', 'front'], {
        elbow: ['inward', 'down', 'back'],
        shape: 'spread',
        offset: { x: -0.11, y: -0.02, z: -0.12 },
      }),
      gaze: { turn: 45 },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.center`,
      stance: SEATED,
      leftHand: placeHand('hip', 'wide', ['inward', 'front'], HALF_OPEN),
      gaze: { turn: 15 },
    },
  ],
  easier: { adjustPose: halveTurn },
});
