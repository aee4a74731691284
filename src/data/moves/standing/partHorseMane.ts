import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { BALL_BOTTOM, BALL_TOP, BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { BOW, HEEL, HOME, SOFT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.partHorseMane';

export const PART_HORSE_MANE = defineMove({
  id: 'part-horse-mane',
  text: TEXT,
  traditionalName: { chinese: '野马分鬃', pinyin: 'yě mǎ fēn zōng' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 72,
  loads: ['knees', 'hips', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 1.5,
      breath: 'exhale',
      stance: T_STEP,
      weight: [0, 100],
      waist: -20,
      leftHand: BALL_BOTTOM,
      rightHand: BALL_TOP,
      gaze: 'rightHand',
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: HEEL,
      weight: [5, 95],
      waist: -10,
      leftHand: placeHand('ribs', 'nearCenter', 'up', { offset: { y: -0.02 } }),
      rightHand: placeHand('chest', 'nearCenter', 'down'),
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.part`,
      isStill: true,
      stance: BOW,
      weight: [70, 30],
      waist: 10,
      leftHand: placeHand('shoulder', 'far', ['up', 'up', 'back'], {
        offset: { y: 0.02, z: -0.02 },
      }),
      rightHand: BESIDE_HIP,
      gaze: 'leftHand',
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.sitBack`,
      stance: HEEL,
      weight: [15, 85],
      waist: 10,
      leftHand: placeHand('chest', 'mid', 'down'),
      rightHand: placeHand('belly', 'near', 'up'),
      gaze: 'leftHand',
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.gather`,
      stance: HOME,
      waist: 15,
      leftHand: BALL_TOP,
      rightHand: BALL_BOTTOM,
      gaze: 'leftHand',
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: shortenStep },
});
