import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { HANG, placeHand } from '../vocabulary/hands';
import { HORSE, SOFT, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesStanding.drawBow';

const DEEP_SINK = 0.038;
const ELBOW_OUT = { elbow: ['outward', 'down'] } as const;

export const DRAW_BOW = defineMove({
  id: 'draw-bow',
  text: TEXT,
  traditionalName: { chinese: '左右开弓似射雕', pinyin: 'zuǒ yòu kāi gōng sì shè diāo' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 60,
  loads: ['knees', 'shoulders', 'neck', 'wrists'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      stance: HORSE,
      sink: SOFT,
      leftHand: placeHand('chest', 'nearAcross', 'back', {
        ...ELBOW_OUT,
        offset: { x: 0.03, y: 0.03, z: 0.04 },
      }),
      rightHand: placeHand('chest', 'nearAcross', 'back', {
        ...ELBOW_OUT,
        offset: { x: 0.03, y: 0.06, z: -0.03 },
      }),
    },
    {
      seconds: 3.4,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.draw`),
      isStill: true,
      stance: HORSE,
      sink: DEEP_SINK,
      leftHand: placeHand('shoulder', 'wide', ['outward', 'outward', 'front'], {
        offset: { y: 0.03, z: -0.04 },
        fingers: 'up',
        shape: 'point',
      }),
      rightHand: placeHand('shoulder', 'near', 'back', {
        offset: { x: -0.01, z: -0.04 },
        elbow: 'outward',
        shape: 'fist',
      }),
      gaze: { turn: 45 },
      easier: {
        leftHand: placeHand('chest', 'wide', 'outward', {
          offset: { x: -0.05 },
          fingers: 'up',
          shape: 'point',
        }),
        rightHand: placeHand('chest', 'near', 'back', {
          offset: { y: -0.02, z: -0.03 },
          ...ELBOW_OUT,
          shape: 'fist',
        }),
      },
    },
    {
      seconds: 2.1,
      breath: 'exhale',
      cue: `${TEXT}.cues.release`,
      stance: HORSE,
      weight: [40, 60],
      leftHand: placeHand('shoulder', 'wide', 'front'),
      gaze: 'rightHand',
      easier: { leftHand: placeHand('ribs', 'wide', 'front'), gaze: { turn: -20 } },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: HORSE,
      sink: SOFT,
      leftHand: placeHand('belly', 'near', ['up', 'back'], {
        ...ELBOW_OUT,
        offset: { x: -0.03, z: -0.05 },
      }),
      // Further forward, because it crosses outside the left hand in the next repetition.
      rightHand: placeHand('belly', 'near', ['up', 'back'], {
        ...ELBOW_OUT,
        offset: { x: -0.03, y: -0.03, z: 0.01 },
      }),
    },
  ],
  neutralPose: { stance: HORSE, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: (pose) => ({ ...halveTurn(pose), sink: UPRIGHT }) },
});
