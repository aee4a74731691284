import { defineMove } from '../defineMove';
import { HANG, placeHand } from '../vocabulary/hands';
import { PARALLEL, SOFT, SUNK } from '../vocabulary/stances';

const TEXT = 'movesStanding.holdUpSky';

export const HOLD_UP_SKY = defineMove({
  id: 'hold-up-sky',
  text: TEXT,
  traditionalName: { chinese: '两手托天理三焦', pinyin: 'liǎng shǒu tuō tiān lǐ sān jiāo' },
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'front',
  defaultSec: 50,
  loads: ['shoulders', 'wrists', 'neck'],
  poses: [
    {
      seconds: 2.6,
      breath: 'exhale',
      stance: PARALLEL,
      sink: SUNK,
      leftHand: placeHand('belly', 'nearCenter', 'up', {
        offset: { x: 0.035, y: -0.02, z: -0.03 },
        fingers: 'inward',
      }),
      easier: { sink: SOFT, leftHand: placeHand('belly', 'near', 'up', { fingers: 'inward' }) },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.lace`,
      stance: PARALLEL,
      sink: SOFT,
      leftHand: placeHand('chest', 'nearCenter', 'up', {
        offset: { x: 0.035 },
        fingers: 'inward',
        elbow: ['outward', 'down'],
      }),
      easier: {
        cue: `${TEXT}.cues.lift`,
        leftHand: placeHand('chest', 'near', 'up', {
          fingers: 'inward',
          elbow: ['outward', 'down'],
        }),
      },
    },
    {
      seconds: 1.8,
      breath: 'inhale',
      cue: `${TEXT}.cues.press`,
      stance: PARALLEL,
      leftHand: placeHand('brow', 'nearCenter', 'front', {
        offset: { x: 0.035, y: 0.065, z: -0.02 },
        fingers: 'inward',
        elbow: 'outward',
      }),
      gaze: { nod: -10 },
      easier: {
        leftHand: placeHand('face', 'near', ['front', 'down'], {
          offset: { x: 0.04 },
          elbow: ['outward', 'down'],
        }),
        gaze: {},
      },
    },
    {
      seconds: 1.2,
      breath: 'inhale',
      isStill: true,
      stance: PARALLEL,
      shoulderLift: 0.008,
      leftHand: placeHand('overhead', 'nearCenter', 'up', {
        offset: { x: 0.035, y: -0.005, z: -0.13 },
        fingers: 'inward',
        elbow: 'outward',
      }),
      gaze: { nod: -10 },
      easier: {
        shoulderLift: 0,
        leftHand: placeHand('brow', 'near', ['front', 'up', 'up'], {
          offset: { x: 0.05, y: 0.02 },
          fingers: 'inward',
          elbow: ['outward', 'down'],
        }),
        gaze: {},
      },
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: PARALLEL,
      leftHand: placeHand('shoulder', 'wide', ['down', 'down', 'outward'], {
        offset: { x: -0.01 },
      }),
      easier: { leftHand: placeHand('chest', 'wide', 'down') },
    },
  ],
  neutralPose: { stance: PARALLEL, leftHand: HANG },
});
