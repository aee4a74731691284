import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HANG, placeHand } from '../vocabulary/hands';
import { BALL_ONLY, EASY, HEEL_ONLY, placeFoot, SOFT, SUNK } from '../vocabulary/stances';

const TEXT = 'movesStanding.singleWhip';

const TOGETHER = { ...EASY, sink: SUNK };
const SIDE_BOW = { ...TOGETHER, left: placeFoot(0.22, 0.04, 70) };
const SHORT_SIDE_BOW = { ...TOGETHER, left: placeFoot(0.15, 0.03, 55) };

const HOOK = { shape: 'hook', fingers: 'down' } as const;

const LOW_WIDE_HAND = placeHand('ribs', 'wide', 'down', { offset: { z: -0.04 } });

export const SINGLE_WHIP = defineMove({
  id: 'single-whip',
  text: TEXT,
  traditionalName: { chinese: '单鞭', pinyin: 'dān biān' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'corner',
  defaultSec: 60,
  loads: ['knees', 'hips', 'shoulders', 'wrists', 'balance'],
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      stance: TOGETHER,
      leftFoot: BALL_ONLY,
      weight: [0, 100],
      waist: -20,
      leftHand: placeHand('belly', 'nearCenter', 'back'),
      rightHand: placeHand('face', 'mid', 'back', { offset: { y: -0.04 } }),
      gaze: 'rightHand',
      easier: { rightHand: placeHand('chest', 'midCenter', 'back') },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.hook`),
      stance: TOGETHER,
      leftFoot: BALL_ONLY,
      weight: [0, 100],
      waist: -30,
      leftHand: placeHand('shoulder', 'nearAcross', 'back', { offset: { y: -0.03 } }),
      rightHand: placeHand('shoulder', 'diagonal', ['inward', 'back', 'down'], {
        ...HOOK,
        offset: { y: 0.04, z: 0.03 },
      }),
      gaze: 'rightHand',
      easier: {
        cue: createSidedCue(`${TEXT}.cues.reach`),
        leftHand: placeHand('ribs', 'nearAcross', 'back'),
        rightHand: placeHand('ribs', 'diagonal', 'down'),
      },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: SIDE_BOW,
      leftFoot: HEEL_ONLY,
      weight: [5, 95],
      waist: 10,
      leftHand: placeHand('face', 'mid', 'back', { offset: { y: -0.04 } }),
      rightHand: placeHand('shoulder', 'wide', ['inward', 'down'], {
        ...HOOK,
        offset: { y: 0.04 },
      }),
      gaze: 'leftHand',
      easier: {
        stance: SHORT_SIDE_BOW,
        leftHand: placeHand('chest', 'midCenter', 'back'),
        rightHand: LOW_WIDE_HAND,
      },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      isStill: true,
      stance: SIDE_BOW,
      weight: [70, 30],
      waist: 30,
      leftHand: placeHand('shoulder', 'diagonal', ['front', 'outward'], {
        offset: { x: -0.02, y: 0.02 },
        fingers: 'up',
      }),
      rightHand: placeHand('shoulder', 'wide', ['inward', 'down'], {
        ...HOOK,
        offset: { x: 0.02, y: 0.05, z: -0.1 },
      }),
      gaze: { turn: 65 },
      easier: {
        stance: SHORT_SIDE_BOW,
        leftHand: placeHand('chest', 'diagonal', ['front', 'outward'], { fingers: 'up' }),
        rightHand: LOW_WIDE_HAND,
      },
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.gather`,
      stance: SIDE_BOW,
      leftFoot: HEEL_ONLY,
      weight: [15, 85],
      leftHand: placeHand('belly', 'diagonal', 'down', { offset: { x: -0.06, z: -0.04 } }),
      rightHand: placeHand('shoulder', 'diagonal', 'down', { offset: { x: 0.04, z: -0.03 } }),
      easier: { stance: SHORT_SIDE_BOW, rightHand: placeHand('ribs', 'diagonal', 'down') },
    },
  ],
  neutralPose: { stance: TOGETHER, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: () => ({ sink: SOFT }) },
});
