import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { placeHand } from '../vocabulary/hands';
import { BOW, HEEL, HOME, SOFT, SOLE_FLAT } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkBowRock';

export const WALK_BOW_ROCK = defineMove({
  id: 'walk-bow-rock',
  text: TEXT,
  position: 'walking',
  pattern: 'sided',
  bestAngle: 'profile',
  defaultSec: 60,
  loads: ['knees', 'hips', 'balance'],
  poses: [
    {
      seconds: 2,
      breath: 'inhale',
      stance: HEEL,
      weight: [15, 85],
      leftHand: placeHand('ribs', 'near', 'down', { offset: { y: -0.02 } }),
    },
    {
      seconds: 1.8,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      stance: BOW,
      leftHand: placeHand('ribs', 'mid', ['front', 'front', 'down'], { offset: { z: -0.02 } }),
    },
    {
      seconds: 1.7,
      breath: 'exhale',
      isStill: true,
      stance: BOW,
      weight: [70, 30],
      leftHand: placeHand('chest', 'far', 'front', { offset: { y: 0.02, z: -0.03 } }),
    },
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: `${TEXT}.cues.liftToes`,
      stance: BOW,
      weight: [40, 60],
      leftHand: placeHand('chest', 'mid', 'down', { offset: { y: 0.02 } }),
      easier: { cue: `${TEXT}.cues.sitBack` },
    },
  ],
  neutralPose: { stance: HOME, sink: SOFT, leftHand: placeHand('belly', 'near', 'down') },
  easier: { adjustPose: (pose) => ({ ...shortenStep(pose), leftFoot: SOLE_FLAT }) },
});
