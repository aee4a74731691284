import { defineMove } from '../defineMove';
import { LAP, placeHandOnThigh } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairCatCow';

export const CHAIR_CAT_COW = defineMove({
  id: 'chair-cat-cow',
  text: TEXT,
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['back', 'neck'],
  framing: 'upperBody',
  poses: [
    { seconds: 1.5, breath: 'inhale', stance: SEATED, leftHand: LAP },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.lift`,
      isStill: true,
      stance: SEATED,
      arch: 12,
      shoulderForward: -0.016,
      leftHand: placeHandOnThigh(0.45),
      gaze: { nod: -6 },
      easier: { cue: `${TEXT}.cues.drawBack` },
    },
    {
      seconds: 4,
      breath: 'exhale',
      cue: `${TEXT}.cues.spread`,
      stance: SEATED,
      arch: -2,
      hinge: 2,
      shoulderForward: 0.02,
      leftHand: placeHandOnThigh(0.85),
      gaze: { nod: 10 },
    },
  ],
  easier: { adjustPose: () => ({ arch: 0, hinge: 0, gaze: {} }) },
});
