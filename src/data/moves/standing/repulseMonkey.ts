import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { AT_WAIST, BESIDE_EAR, HANG, placeHand } from '../vocabulary/hands';
import { BACK, BALL_ONLY, HOME, SOFT, SOLE_FLAT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.repulseMonkey';

/** Points to room front while the chest is turned 35 degrees toward the other hand. */
const PALM_UP_AHEAD = placeHand('shoulder', 'diagonal', 'up', { offset: { y: -0.02, z: 0.04 } });

export const REPULSE_MONKEY = defineMove({
  id: 'repulse-monkey',
  text: TEXT,
  traditionalName: { chinese: '倒卷肱', pinyin: 'dào juǎn gōng' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 60,
  loads: ['knees', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 1.2,
      breath: 'inhale',
      stance: T_STEP,
      weight: [0, 100],
      waist: -40,
      leftHand: PALM_UP_AHEAD,
      rightHand: placeHand('face', 'wide', 'up', { offset: { x: -0.02, y: -0.03, z: -0.06 } }),
      gaze: 'rightHand',
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: BACK,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
      waist: -15,
      leftHand: placeHand('shoulder', 'far', 'up', { offset: { x: 0.06, y: -0.02 } }),
      rightHand: BESIDE_EAR,
      gaze: 'leftHand',
      easier: { cue: createSidedCue(`${TEXT}.cues.fold`) },
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      stance: BACK,
      weight: [60, 40],
      leftHand: placeHand('chest', 'mid', 'up', { offset: { y: -0.02 } }),
      rightHand: placeHand('shoulder', 'mid', ['front', 'front', 'down'], { offset: { x: -0.03 } }),
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      isStill: true,
      stance: BACK,
      rightFoot: BALL_ONLY,
      weight: [90, 10],
      waist: 15,
      leftHand: AT_WAIST,
      rightHand: placeHand('shoulder', 'far', 'front', { offset: { x: 0.05, z: -0.02 } }),
      gaze: 'rightHand',
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.open`,
      stance: BACK,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
      waist: 25,
      leftHand: placeHand('belly', 'wide', ['up', 'front'], { offset: { x: -0.08, z: -0.04 } }),
      rightHand: placeHand('shoulder', 'far', 'up', { offset: { x: 0.1, y: -0.02 } }),
      easier: { cue: `${TEXT}.cues.turn` },
    },
    {
      seconds: 1.8,
      breath: 'inhale',
      stance: HOME,
      waist: 35,
      leftHand: placeHand('chest', 'wide', 'up', { offset: { y: 0.03, z: -0.06 } }),
      rightHand: PALM_UP_AHEAD,
      gaze: 'leftHand',
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: {
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({
      stance: HOME,
      sink: SOFT,
      leftFoot: SOLE_FLAT,
      rightFoot: SOLE_FLAT,
      weight: [50, 50],
    }),
  },
});
