import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedHeelKick';
/** A foot with any `lift` at both ends of a transition travels level instead of in a step's arc. */
const SLIDE_LIFT = 0.001;

export const SEATED_HEEL_KICK = defineMove({
  id: 'seated-heel-kick',
  text: TEXT,
  traditionalName: { chinese: '蹬脚', pinyin: 'dēng jiǎo' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'threeQuarter',
  defaultSec: 48,
  loads: ['knees', 'hips', 'shoulders'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.scoop`,
      stance: SEATED,
      leftHand: placeHand('belly', 'near', 'up', { offset: { x: -0.04, y: 0.03 } }),
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.cross`,
      stance: SEATED,
      leftFoot: { lift: 0.035, pitch: -12 },
      weight: [45, 55],
      leftHand: placeHand('shoulder', 'midCenter', 'back', {
        offset: { x: -0.04, y: -0.02, z: -0.01 },
      }),
      rightHand: placeHand('shoulder', 'midCenter', 'back', {
        offset: { x: -0.04, y: -0.02, z: -0.045 },
      }),
      easier: { leftFoot: { lift: SLIDE_LIFT, pitch: 10 } },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.kick`),
      isStill: true,
      stance: SEATED,
      leftFoot: { x: 0.09, z: 0.53, lift: 0.17, pitch: 75 },
      weight: [45, 55],
      leftHand: placeHand('shoulder', 'far', 'front', {
        fingers: 'up',
        offset: { x: 0.08, y: 0.02 },
      }),
      rightHand: placeHand('shoulder', 'wide', ['outward', 'outward', 'front'], {
        fingers: 'up',
        offset: { y: 0.02, z: -0.04 },
      }),
      gaze: 'leftHand',
      easier: {
        cue: createSidedCue(`${TEXT}.cues.slide`),
        leftFoot: { z: 0.43, lift: SLIDE_LIFT, pitch: 45 },
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: SEATED,
      leftHand: placeHand('ribs', 'wide', 'down', { offset: { x: -0.06, z: 0.03 } }),
      easier: { leftFoot: { lift: SLIDE_LIFT } },
    },
  ],
});
