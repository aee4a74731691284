import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { anchorHand, placeHand, SEAT_EDGE } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairSideBend';

const ELBOW_LOW = anchorHand('chest', { x: 0.14, y: 0.81, z: 0.075 }, ['back', 'down', 'inward'], {
  fingers: ['inward', 'back', 'up'],
  elbow: ['down', 'down', 'outward'],
  shape: 'cupped',
});
const ELBOW_OUT = anchorHand('chest', { x: 0.16, y: 0.85, z: 0.035 }, 'down', {
  fingers: 'inward',
  elbow: ['outward', 'down'],
  shape: 'cupped',
});

export const CHAIR_SIDE_BEND = defineMove({
  id: 'chair-side-bend',
  text: TEXT,
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['back', 'shoulders'],
  poses: [
    { seconds: 2, breath: 'exhale', stance: SEATED, leftHand: SEAT_EDGE },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: SEATED,
      leftHand: placeHand('shoulder', 'wide', 'up', { offset: { x: -0.06, z: 0.05 } }),
      rightHand: SEAT_EDGE,
      easier: { cue: createSidedCue(`${TEXT}.cues.handToShoulder`), leftHand: ELBOW_LOW },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.lean`),
      isStill: true,
      stance: SEATED,
      sideBend: -15,
      leftHand: placeHand('overhead', 'side', ['inward', 'inward', 'down'], {
        elbow: 'outward',
        offset: { x: -0.12, y: 0.015, z: -0.02 },
      }),
      rightHand: SEAT_EDGE,
      easier: { sideBend: -10, leftHand: ELBOW_OUT },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: SEATED,
      leftHand: placeHand('shoulder', 'wide', 'down', { offset: { x: -0.06, z: 0.05 } }),
      rightHand: SEAT_EDGE,
      easier: { leftHand: ELBOW_LOW },
    },
  ],
});
