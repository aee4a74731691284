import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { FLOAT } from '../vocabulary/hands';
import {
  BALL_ONLY,
  createEvenStance,
  HEEL_ONLY,
  pivotOnHeel,
  placeFoot,
  SUNK,
} from '../vocabulary/stances';

const TEXT = 'movesWalking.walkForward';

// Two steps forward and two back, so that the loop ends where it began.
const TOGETHER = createEvenStance(placeFoot(0.06, 0, 15), SUNK);
const LEFT_AHEAD = { ...TOGETHER, left: placeFoot(0.06, 0.2) };
const LEFT_TURNED_OUT = { ...TOGETHER, left: pivotOnHeel(LEFT_AHEAD.left, 25) };
const RIGHT_AHEAD = { ...LEFT_TURNED_OUT, right: placeFoot(0.06, 0.4) };

export const WALK_FORWARD = defineMove({
  id: 'walk-forward',
  text: TEXT,
  traditionalName: { chinese: '进步', pinyin: 'jìn bù' },
  position: 'walking',
  pattern: 'symmetric',
  bestAngle: 'profile',
  defaultSec: 64,
  loads: ['knees', 'hips', 'balance'],
  poses: [
    {
      seconds: 4,
      breath: 'exhale',
      side: 'left',
      cue: createSidedCue(`${TEXT}.cues.stepBack`),
      stance: TOGETHER,
      leftHand: FLOAT,
    },
    {
      seconds: 4,
      breath: 'inhale',
      side: 'left',
      cue: createSidedCue(`${TEXT}.cues.step`),
      isStill: true,
      stance: LEFT_AHEAD,
      leftFoot: HEEL_ONLY,
      weight: [5, 95],
      waist: -5,
      leftHand: FLOAT,
    },
    {
      seconds: 3,
      breath: 'exhale',
      side: 'left',
      cue: `${TEXT}.cues.roll`,
      stance: LEFT_AHEAD,
      weight: [70, 30],
      leftHand: FLOAT,
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      side: 'left',
      cue: `${TEXT}.cues.sitBack`,
      stance: LEFT_TURNED_OUT,
      leftFoot: HEEL_ONLY,
      weight: [10, 90],
      waist: 10,
      leftHand: FLOAT,
    },
    {
      seconds: 2.5,
      breath: 'exhale',
      side: 'left',
      cue: `${TEXT}.cues.roll`,
      stance: LEFT_TURNED_OUT,
      rightFoot: BALL_ONLY,
      weight: [95, 5],
      waist: 15,
      leftHand: FLOAT,
    },
    {
      seconds: 3.5,
      breath: 'inhale',
      side: 'right',
      cue: createSidedCue(`${TEXT}.cues.step`),
      stance: RIGHT_AHEAD,
      rightFoot: HEEL_ONLY,
      weight: [95, 5],
      waist: 5,
      leftHand: FLOAT,
    },
    {
      seconds: 3,
      breath: 'exhale',
      side: 'right',
      cue: `${TEXT}.cues.roll`,
      stance: RIGHT_AHEAD,
      weight: [30, 70],
      leftHand: FLOAT,
    },
    {
      seconds: 3,
      breath: 'inhale',
      side: 'right',
      cue: `${TEXT}.cues.sitBack`,
      stance: RIGHT_AHEAD,
      rightFoot: HEEL_ONLY,
      weight: [90, 10],
      waist: 5,
      leftHand: FLOAT,
    },
    {
      seconds: 3.5,
      breath: 'exhale',
      side: 'right',
      cue: createSidedCue(`${TEXT}.cues.stepBack`),
      stance: LEFT_TURNED_OUT,
      rightFoot: BALL_ONLY,
      weight: [95, 5],
      leftHand: FLOAT,
    },
    {
      seconds: 3,
      breath: 'inhale',
      side: 'left',
      cue: `${TEXT}.cues.sitBack`,
      stance: LEFT_TURNED_OUT,
      leftFoot: HEEL_ONLY,
      weight: [10, 90],
      leftHand: FLOAT,
    },
  ],
  easier: { adjustPose: shortenStep },
});
