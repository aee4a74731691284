import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { LAP, ON_HIP, placeHand } from '../vocabulary/hands';
import { placeFoot, SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairWarrior';
const KNEE_OPEN = { ...SEATED, left: placeFoot(0.24, 0.15, 52) };
const KNEE_HALF_OPEN = placeFoot(0.165, 0.215, 30);
const ARM_LOW = placeHand('ribs', 'wide', 'down', { offset: { x: -0.04 } });

export const CHAIR_WARRIOR = defineMove({
  id: 'chair-warrior',
  text: TEXT,
  position: 'chair',
  pattern: 'sided',
  bestAngle: 'front',
  defaultSec: 60,
  loads: ['hips', 'shoulders', 'neck'],
  poses: [
    { seconds: 2.5, breath: 'exhale', stance: KNEE_OPEN, leftHand: LAP },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.open`),
      stance: KNEE_OPEN,
      leftHand: ARM_LOW,
      easier: { cue: createSidedCue(`${TEXT}.cues.sitTall`) },
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lookPastHand`),
      isStill: true,
      stance: KNEE_OPEN,
      weight: [55, 45],
      arch: 4,
      shoulderForward: -0.008,
      leftHand: placeHand('shoulder', 'wide', 'down', {
        shape: 'flat',
        elbow: ['back', 'back', 'down'],
        offset: { x: 0.05, z: -0.08 },
      }),
      gaze: { turn: 45 },
      easier: { cue: createSidedCue(`${TEXT}.cues.look`) },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: KNEE_OPEN,
      leftHand: ARM_LOW,
      easier: { cue: `${TEXT}.cues.center` },
    },
  ],
  neutralPose: { stance: SEATED, leftHand: LAP, easier: { leftFoot: SEATED.left } },
  easier: {
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: (pose) => ({ ...halveTurn(pose), leftFoot: KNEE_HALF_OPEN, leftHand: ON_HIP }),
  },
});
