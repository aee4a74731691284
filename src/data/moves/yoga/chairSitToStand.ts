import { defineMove } from '../defineMove';
import { HANG, LAP, placeHand } from '../vocabulary/hands';
import { createEvenStance, placeFoot, UPRIGHT } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairSitToStand';
const STANDING = createEvenStance(placeFoot(0.07, 0.19, 6), UPRIGHT);
const FEET_BACK = { ...STANDING, sink: 0, isSeated: true };
/** Level with the floor when the trunk is hinged. */
const REACH = placeHand('face', 'far', ['down', 'down', 'front']);

export const CHAIR_SIT_TO_STAND = defineMove({
  id: 'chair-sit-to-stand',
  text: TEXT,
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'side',
  defaultSec: 48,
  loads: ['knees', 'hips', 'balance'],
  poses: [
    { seconds: 1.6, breath: 'inhale', stance: FEET_BACK, leftHand: LAP },
    {
      seconds: 1.8,
      breath: 'exhale',
      cue: `${TEXT}.cues.lean`,
      stance: FEET_BACK,
      hinge: 30,
      leftHand: REACH,
      gaze: { nod: -15 },
      easier: { hinge: 12 },
    },
    {
      seconds: 1,
      breath: 'exhale',
      cue: `${TEXT}.cues.stand`,
      isStill: true,
      stance: FEET_BACK,
      sink: -0.04,
      pelvisForward: 0.025,
      hinge: 40,
      leftHand: REACH,
      gaze: { nod: -20 },
      easier: { cue: `${TEXT}.cues.press`, hinge: 20 },
    },
    {
      seconds: 1.6,
      breath: 'exhale',
      stance: STANDING,
      leftHand: HANG,
      easier: { hinge: 20, leftHand: REACH },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.sit`,
      stance: FEET_BACK,
      sink: -0.04,
      pelvisForward: 0.02,
      hinge: 35,
      leftHand: REACH,
      gaze: { nod: -15 },
      easier: { cue: `${TEXT}.cues.release`, hinge: 6, leftHand: LAP },
    },
  ],
  easier: { adjustPose: () => ({ stance: FEET_BACK, sink: 0, pelvisForward: 0, gaze: {} }) },
});
