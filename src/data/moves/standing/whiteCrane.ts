import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BALL_BOTTOM, BALL_TOP, FLOAT, HANG, placeHand } from '../vocabulary/hands';
import { READY, READY_T_STEP, SOFT, SOLE_FLAT, TOE_EMPTY } from '../vocabulary/stances';

const TEXT = 'movesStanding.whiteCrane';

export const WHITE_CRANE = defineMove({
  id: 'white-crane',
  text: TEXT,
  traditionalName: { chinese: '白鹤亮翅', pinyin: 'bái hè liàng chì' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'corner',
  defaultSec: 48,
  loads: ['knees', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: 15,
      leftHand: BALL_TOP,
      rightHand: BALL_BOTTOM,
      gaze: 'leftHand',
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: READY_T_STEP,
      weight: [0, 100],
      waist: -25,
      leftHand: placeHand('chest', 'nearAcross', 'down', { offset: { x: 0.03 } }),
      rightHand: placeHand('face', 'mid', 'back'),
      gaze: 'rightHand',
      easier: { rightHand: placeHand('chest', 'mid', 'back', { offset: { y: 0.03 } }) },
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.spread`),
      isStill: true,
      stance: TOE_EMPTY,
      weight: [10, 90],
      waist: 28,
      pelvisTurn: 28,
      leftHand: FLOAT,
      rightHand: placeHand('brow', 'side', ['inward', 'front'], {
        offset: { x: 0.05, y: 0.065, z: 0.03 },
        fingers: ['up', 'up', 'inward'],
        elbow: ['down', 'outward', 'outward'],
      }),
      gaze: { turn: 32 },
      easier: {
        leftFoot: SOLE_FLAT,
        weight: [25, 75],
        rightHand: placeHand('shoulder', 'diagonal', ['inward', 'front'], {
          offset: { x: 0.02, z: -0.14 },
          fingers: 'up',
        }),
      },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: TOE_EMPTY,
      weight: [10, 90],
      waist: 18,
      leftHand: placeHand('chest', 'diagonal', 'down', { offset: { x: -0.04, z: -0.04 } }),
      rightHand: placeHand('ribs', 'diagonal', ['up', 'front'], { offset: { x: 0.04, z: -0.08 } }),
      easier: { leftFoot: SOLE_FLAT },
    },
  ],
  neutralPose: { stance: READY, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: () => ({ sink: SOFT }) },
});
