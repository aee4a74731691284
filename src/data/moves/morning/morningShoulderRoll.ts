import { defineMove } from '../defineMove';
import { HANG, placeHand } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningShoulderRoll';

export const MORNING_SHOULDER_ROLL = defineMove({
  id: 'morning-shoulder-roll',
  text: TEXT,
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'side',
  defaultSec: 36,
  loads: ['shoulders', 'neck'],
  framing: 'upperBody',
  trail: 'shoulders',
  poses: [
    { seconds: 1.5, breath: 'exhale', stance: EASY, shoulderLift: -0.004, leftHand: HANG },
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.lift`,
      stance: EASY,
      arch: -3,
      shoulderForward: 0.022,
      shoulderLift: 0.014,
      leftHand: placeHand('thigh', 'side', 'inward', { offset: { x: -0.04, y: -0.02 } }),
      easier: { shoulderForward: 0.013, shoulderLift: 0.007 },
    },
    {
      seconds: 1.5,
      breath: 'inhale',
      isStill: true,
      stance: EASY,
      shoulderLift: 0.026,
      leftHand: HANG,
      easier: { shoulderLift: 0.013 },
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.drop`,
      stance: EASY,
      arch: 3,
      shoulderForward: -0.022,
      shoulderLift: 0.014,
      leftHand: HANG,
      easier: { shoulderForward: -0.013, shoulderLift: 0.007 },
    },
  ],
});
