import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { AT_WAIST, HANG, placeHand } from '../vocabulary/hands';
import { BACK, BALL_ONLY, HOME, SOFT, SOLE_FLAT, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesStanding.repulseMonkey';

/** Points to room front while the chest is turned toward the other hand. */
const PALM_UP_AHEAD = placeHand('shoulder', 'diagonal', 'up', {
  offset: { x: -0.04, y: -0.02, z: 0.04 },
});

export const REPULSE_MONKEY = defineMove({
  id: 'repulse-monkey',
  text: TEXT,
  traditionalName: { chinese: '倒卷肱', pinyin: 'dào juǎn gōng' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'profile',
  defaultSec: 60,
  loads: ['knees', 'shoulders', 'balance'],
  poses: [
    {
      seconds: 1.8,
      breath: 'exhale',
      stance: T_STEP,
      weight: [0, 100],
      waist: -35,
      leftHand: PALM_UP_AHEAD,
      rightHand: placeHand('face', 'wide', 'up', { offset: { x: -0.02, y: -0.01, z: -0.07 } }),
      gaze: { turn: -55 },
    },
    {
      seconds: 2.7,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.step`),
      isStill: true,
      stance: BACK,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
      waist: -25,
      leftHand: PALM_UP_AHEAD,
      rightHand: placeHand('face', 'side', ['front', 'inward'], {
        offset: { x: 0.05, y: 0.03, z: -0.055 },
      }),
      easier: { cue: createSidedCue(`${TEXT}.cues.fold`) },
    },
    {
      seconds: 1.9,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      stance: BACK,
      weight: [60, 40],
      waist: -10,
      leftHand: placeHand('chest', 'mid', 'up', { offset: { y: -0.03 } }),
      rightHand: placeHand('shoulder', 'mid', ['front', 'front', 'down'], {
        offset: { x: -0.03, y: 0.02 },
      }),
    },
    {
      seconds: 1.8,
      breath: 'exhale',
      stance: BACK,
      rightFoot: BALL_ONLY,
      weight: [90, 10],
      waist: 10,
      leftHand: AT_WAIST,
      rightHand: placeHand('shoulder', 'far', 'front', { offset: { y: 0.01 } }),
    },
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.shift`,
      stance: BACK,
      weight: [25, 75],
      waist: 20,
      leftHand: placeHand('belly', 'wide', ['up', 'front'], { offset: { x: -0.06, z: -0.11 } }),
      rightHand: placeHand('shoulder', 'diagonal', 'up', {
        offset: { x: -0.09, y: -0.02, z: 0.07 },
      }),
      easier: { cue: `${TEXT}.cues.turn` },
    },
    {
      seconds: 2.3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.gather`),
      stance: HOME,
      waist: 30,
      leftHand: placeHand('chest', 'wide', 'up', { offset: { y: 0.03, z: -0.09 } }),
      rightHand: PALM_UP_AHEAD,
      gaze: { turn: 40 },
      easier: { cue: createSidedCue(`${TEXT}.cues.open`) },
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: HANG },
  easier: {
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: ({ waist = 0 }) => ({
      stance: HOME,
      sink: SOFT,
      leftFoot: SOLE_FLAT,
      rightFoot: SOLE_FLAT,
      weight: [50, 50],
      pelvisTurn: waist / 2,
    }),
  },
});
