import { defineMove } from '../defineMove';
import { ON_FRONT_COUNTER, placeHandOnThigh } from '../vocabulary/hands';
import { EASY, SOFT } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningHipHinge';

export const MORNING_HIP_HINGE = defineMove({
  id: 'morning-hip-hinge',
  text: TEXT,
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['hips', 'back'],
  poses: [
    {
      seconds: 4,
      breath: 'exhale',
      cue: `${TEXT}.cues.rise`,
      stance: EASY,
      leftHand: placeHandOnThigh(0.15),
    },
    {
      seconds: 4,
      breath: 'inhale',
      cue: `${TEXT}.cues.bow`,
      isStill: true,
      stance: EASY,
      sink: SOFT,
      pelvisForward: -0.055,
      hinge: 25,
      leftHand: placeHandOnThigh(0.36),
      gaze: { nod: 6 },
      easier: { pelvisForward: -0.03, hinge: 10, gaze: { nod: 4 } },
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'front' },
    bestAngle: 'pastProfile',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ leftHand: ON_FRONT_COUNTER }),
  },
});
