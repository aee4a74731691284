import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { placeHand } from '../vocabulary/hands';
import { SEATED, SLIDE_LIFT } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedHeelKick';

const CROSSED = { fingers: ['up', 'inward'], elbow: ['down', 'down', 'outward'] } as const;

export const SEATED_HEEL_KICK = defineMove({
  id: 'seated-heel-kick',
  text: TEXT,
  traditionalName: { chinese: '蹬脚', pinyin: 'dēng jiǎo' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'side',
  defaultSec: 48,
  loads: ['knees', 'hips', 'shoulders'],
  poses: [
    {
      seconds: 1.8,
      breath: 'inhale',
      cue: `${TEXT}.cues.scoop`,
      stance: SEATED,
      leftHand: placeHand('belly', 'near', 'up', { offset: { x: -0.04, y: 0.03 } }),
    },
    {
      seconds: 1.8,
      breath: 'inhale',
      cue: `${TEXT}.cues.cross`,
      stance: SEATED,
      leftFoot: { lift: 0.035, pitch: -12 },
      weight: [45, 55],
      leftHand: placeHand('shoulder', 'midCenter', 'back', {
        ...CROSSED,
        offset: { x: -0.04, z: -0.03 },
      }),
      rightHand: placeHand('shoulder', 'midCenter', 'back', {
        ...CROSSED,
        offset: { x: -0.04, z: -0.06 },
      }),
      easier: { leftFoot: { lift: SLIDE_LIFT, pitch: 10 } },
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.kick`),
      isStill: true,
      stance: SEATED,
      leftFoot: { z: 0.525, lift: 0.14, pitch: 75 },
      weight: [45, 55],
      leftHand: placeHand('shoulder', 'far', 'front', {
        fingers: 'up',
        offset: { y: 0.02, z: -0.02 },
      }),
      rightHand: placeHand('shoulder', 'wide', ['outward', 'outward', 'front'], {
        fingers: 'up',
        offset: { x: -0.04, y: 0.05, z: -0.08 },
      }),
      easier: {
        cue: createSidedCue(`${TEXT}.cues.slide`),
        leftFoot: { z: 0.42, lift: SLIDE_LIFT, pitch: 45 },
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
