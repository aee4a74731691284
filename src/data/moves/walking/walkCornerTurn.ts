import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { placeHand } from '../vocabulary/hands';
import {
  BALL_ONLY,
  EASY,
  HEEL_ONLY,
  pivotOnHeel,
  placeFoot,
  SOFT,
  SUNK,
} from '../vocabulary/stances';

const TEXT = 'movesWalking.walkCornerTurn';

const FACING_FRONT = { ...EASY, sink: SUNK };
const LEFT_TURNED_OUT = { ...FACING_FRONT, left: pivotOnHeel(EASY.left, 50) };
const FACING_CORNER = { ...LEFT_TURNED_OUT, right: placeFoot(0.005, 0.074, -40) };
const LEFT_HALF_TURNED_OUT = { ...FACING_FRONT, left: pivotOnHeel(EASY.left, 27) };
const HALF_FACING_CORNER = { ...LEFT_HALF_TURNED_OUT, right: placeFoot(0.04, 0.042, -17) };

/** Hands carried ahead of the chest show which way it faces. */
const AROUND_BALL = placeHand('chest', 'mid', ['back', 'inward'], {
  offset: { x: 0.045, y: 0.045 },
  elbow: ['down', 'outward'],
});

export const WALK_CORNER_TURN = defineMove({
  id: 'walk-corner-turn',
  text: TEXT,
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['hips', 'knees', 'balance'],
  poses: [
    { seconds: 1.2, breath: 'exhale', stance: FACING_FRONT, leftHand: AROUND_BALL },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.turnOut`),
      isStill: true,
      stance: LEFT_TURNED_OUT,
      leftFoot: HEEL_ONLY,
      weight: [5, 95],
      waist: 25,
      leftHand: AROUND_BALL,
      gaze: { turn: 45 },
      easier: { stance: LEFT_HALF_TURNED_OUT },
    },
    {
      seconds: 1.7,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.follow`),
      stance: LEFT_TURNED_OUT,
      rightFoot: BALL_ONLY,
      weight: [100, 0],
      waist: 35,
      leftHand: AROUND_BALL,
      gaze: { turn: 45 },
      easier: { stance: LEFT_HALF_TURNED_OUT },
    },
    {
      seconds: 2,
      breath: 'exhale',
      stance: FACING_CORNER,
      waist: 45,
      pelvisTurn: 45,
      leftHand: AROUND_BALL,
      gaze: { turn: 45 },
      easier: { stance: HALF_FACING_CORNER, pelvisTurn: 22 },
    },
    {
      seconds: 2.3,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.stepBack`),
      stance: LEFT_TURNED_OUT,
      weight: [80, 20],
      waist: 25,
      leftHand: AROUND_BALL,
      gaze: { turn: 10 },
      easier: { stance: LEFT_HALF_TURNED_OUT },
    },
    {
      seconds: 2.3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.turnIn`),
      stance: FACING_FRONT,
      leftFoot: HEEL_ONLY,
      weight: [5, 95],
      leftHand: AROUND_BALL,
    },
  ],
  easier: { adjustPose: (pose) => ({ ...halveTurn(pose), sink: SOFT }) },
});
