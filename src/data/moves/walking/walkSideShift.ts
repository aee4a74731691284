import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { FLOAT, ON_FRONT_COUNTER } from '../vocabulary/hands';
import { createEvenStance, placeFoot, SOFT, SOLE_FLAT, SUNK } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkSideShift';

const APART = createEvenStance(placeFoot(0.105, 0, 8), SUNK);

export const WALK_SIDE_SHIFT = defineMove({
  id: 'walk-side-shift',
  text: TEXT,
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['knees', 'hips', 'balance'],
  poses: [
    { seconds: 2.5, breath: 'inhale', cue: `${TEXT}.cues.center`, stance: APART, leftHand: FLOAT },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.shift`),
      stance: APART,
      weight: [80, 20],
      leftHand: FLOAT,
      easier: { weight: [65, 35] },
    },
    {
      seconds: 1.5,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.liftHeel`),
      isStill: true,
      stance: APART,
      rightFoot: { pitch: -32 },
      weight: [95, 5],
      waist: 5,
      leftHand: FLOAT,
      easier: { cue: `${TEXT}.cues.settle`, rightFoot: SOLE_FLAT, weight: [70, 30], waist: 0 },
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'front' },
    bestAngle: 'back',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ sink: SOFT, leftHand: ON_FRONT_COUNTER }),
  },
});
