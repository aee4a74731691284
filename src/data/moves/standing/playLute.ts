import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BESIDE_HIP, HANG, placeHand } from '../vocabulary/hands';
import { HEEL_EMPTY, HOME, SOFT, SOLE_FLAT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.playLute';

export const PLAY_LUTE = defineMove({
  id: 'play-lute',
  text: TEXT,
  traditionalName: { chinese: '手挥琵琶', pinyin: 'shǒu huī pí pá' },
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['knees', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 2.5,
      breath: 'exhale',
      stance: T_STEP,
      weight: [0, 100],
      leftHand: BESIDE_HIP,
      rightHand: placeHand('chest', 'far', 'front', { offset: { z: -0.04 } }),
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: T_STEP,
      weight: [0, 100],
      waist: -20,
      leftHand: placeHand('chest', 'far', 'down', { offset: { x: 0.12, y: 0.02, z: -0.03 } }),
      rightHand: placeHand('chest', 'near', 'down', { offset: { z: 0.03 } }),
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.hold`),
      isStill: true,
      stance: HEEL_EMPTY,
      weight: [10, 90],
      waist: -10,
      leftHand: placeHand('face', 'far', 'inward', {
        offset: { y: -0.02 },
        fingers: ['up', 'front'],
      }),
      rightHand: placeHand('chest', 'nearCenter', 'inward', {
        offset: { y: -0.02, z: 0.04 },
        fingers: ['up', 'front'],
      }),
      gaze: 'leftHand',
      easier: { leftFoot: { ...SOLE_FLAT, z: 0.16 }, weight: [30, 70] },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.release`),
      stance: T_STEP,
      weight: [0, 100],
      leftHand: placeHand('ribs', 'mid', 'down', { offset: { x: 0.03 } }),
      rightHand: placeHand('chest', 'near', 'down', { offset: { z: 0.04 } }),
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: () => ({ sink: SOFT }) },
});
