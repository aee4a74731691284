import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { anchorHand, LAP } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairTwist';
const TOWARD_OPPOSITE_SHOULDER = {
  fingers: ['inward', 'up'],
  elbow: ['down', 'down', 'outward', 'front'],
} as const;
const ARMS_CROSSED = {
  leftHand: anchorHand(
    'chest',
    { x: -0.045, y: 0.765, z: 0.108 },
    'back',
    TOWARD_OPPOSITE_SHOULDER,
  ),
  rightHand: anchorHand(
    'chest',
    { x: -0.045, y: 0.765, z: 0.078 },
    'back',
    TOWARD_OPPOSITE_SHOULDER,
  ),
};

export const CHAIR_TWIST = defineMove({
  id: 'chair-twist',
  text: TEXT,
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 40,
  loads: ['back', 'neck'],
  framing: 'upperBody',
  poses: [
    { seconds: 5, breath: 'inhale', cue: `${TEXT}.cues.center`, stance: SEATED, ...ARMS_CROSSED },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.turn`),
      stance: SEATED,
      waist: 15,
      ...ARMS_CROSSED,
      gaze: { turn: 18 },
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.knees`,
      isStill: true,
      stance: SEATED,
      waist: 26,
      ...ARMS_CROSSED,
      gaze: { turn: 38 },
    },
  ],
  easier: {
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: (pose) => ({ ...halveTurn(pose), leftHand: LAP, rightHand: LAP }),
  },
});
