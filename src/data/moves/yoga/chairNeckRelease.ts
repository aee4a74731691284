import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { LAP, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairNeckRelease';
const BESIDE_THIGH = placeHand('hip', 'side', ['inward', 'down'], { offset: { z: 0.05 } });

export const CHAIR_NECK_RELEASE = defineMove({
  id: 'chair-neck-release',
  text: TEXT,
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 40,
  loads: ['neck'],
  framing: 'upperBody',
  poses: [
    { seconds: 2, breath: 'inhale', stance: SEATED, leftHand: LAP },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.tilt`),
      stance: SEATED,
      leftHand: LAP,
      rightHand: BESIDE_THIGH,
      gaze: { tilt: 19 },
      easier: { gaze: { tilt: 9 } },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.reach`),
      isStill: true,
      stance: SEATED,
      shoulderLift: -0.006,
      leftHand: LAP,
      rightHand: placeHand('thigh', 'side', ['inward', 'back'], {
        shape: 'spread',
        offset: { x: 0.03, y: -0.02, z: -0.02 },
      }),
      gaze: { tilt: 21 },
      easier: { cue: `${TEXT}.cues.soften`, gaze: { tilt: 11 } },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.center`,
      stance: SEATED,
      leftHand: LAP,
      rightHand: BESIDE_THIGH,
    },
  ],
  easier: { adjustPose: () => ({ rightHand: LAP }) },
});
