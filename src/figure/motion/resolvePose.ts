import type { Side } from '@/domain/movement/moveTiming';

import { resolveArm } from './resolveArm';
import { BODY } from '../dimensions';
import type { Gaze, Pose, Prop } from '../pose';
import { NEUTRAL_BREATH_LEVEL, solveBody } from '../skeleton/body';
import type { ArmRig, FeetRig, HeadRig, Rig, SideSign, TrunkRig } from '../skeleton/rig';
import { clamp, RADIANS_PER_DEGREE } from '../vector';

const MAX_HEAD_TURN = 45;
const STANDING_PELVIS_TURN_SHARE = 2 / 3;
const EYE_HEIGHT_ABOVE_CHEST = 0.1;

function resolveFeet(pose: Pose, side: Side): FeetRig {
  const left = { ...pose.stance.left, ...pose.leftFoot };
  const right = { ...pose.stance.right, ...pose.rightFoot };
  const [leftPercent, rightPercent] = pose.weight ?? [50, 50];
  const oneLegged = left.lift > 0 || right.lift > 0 ? 1 : 0;
  return side === 'left'
    ? { left, right, leftWeight: leftPercent / 100, oneLegged }
    : { left: right, right: left, leftWeight: rightPercent / 100, oneLegged };
}

function resolveTrunk(pose: Pose, sideSign: SideSign): TrunkRig {
  const { stance, waist = 0, lean = 0 } = pose;
  const leanOffset = (BODY.thigh + BODY.shin) * Math.sin(lean * RADIANS_PER_DEGREE);
  const defaultPelvisTurn = stance.isSeated ? 0 : waist * STANDING_PELVIS_TURN_SHARE;
  return {
    seated: stance.isSeated ? 1 : 0,
    sink: pose.sink ?? stance.sink,
    pelvisForward: (pose.pelvisForward ?? 0) + leanOffset,
    pelvisTurn: (pose.pelvisTurn ?? defaultPelvisTurn) * sideSign,
    waist: waist * sideSign,
    hinge: (pose.hinge ?? 0) + lean,
    sideBend: (pose.sideBend ?? 0) * sideSign,
    arch: pose.arch ?? 0,
    shoulderLift: pose.shoulderLift ?? 0,
    shoulderForward: pose.shoulderForward ?? 0,
  };
}

function resolveGaze(gaze: Gaze, waist: number, sideSign: SideSign): HeadRig {
  const { turn = 0, nod = 0, tilt = 0, retraction = 0 } = gaze;
  return {
    turn: clamp(turn * sideSign - waist, -MAX_HEAD_TURN, MAX_HEAD_TURN),
    nod,
    tilt: tilt * sideSign,
    retraction,
  };
}

/** The head makes part of the turn toward the hand; the eyes do the rest. */
function resolveGazeAtHand({ wristInChest: { x, y, z } }: ArmRig): HeadRig {
  const turn = Math.atan2(x, z) / RADIANS_PER_DEGREE;
  const nod = Math.atan2(EYE_HEIGHT_ABOVE_CHEST - y, Math.hypot(x, z)) / RADIANS_PER_DEGREE;
  return {
    turn: clamp(turn * 0.5, -MAX_HEAD_TURN, MAX_HEAD_TURN),
    nod: clamp(nod * 0.25, -12, 12),
    tilt: 0,
    retraction: 0,
  };
}

/** Converts a key pose, written for the left side, to the rig for `side`. */
export function resolvePose(pose: Pose, side: Side, prop: Prop | undefined): Rig {
  const sideSign = side === 'left' ? 1 : -1;
  const feet = resolveFeet(pose, side);
  const trunk = resolveTrunk(pose, sideSign);
  const body = solveBody(trunk, feet, NEUTRAL_BREATH_LEVEL);

  const { leftHand, rightHand = leftHand, gaze = {} } = pose;
  const isBesideCounter = prop?.kind === 'counter' && prop.placement === 'left';
  const swapsHands = side === 'right' && !isBesideCounter;
  const leftArm = resolveArm(body, swapsHands ? rightHand : leftHand, 1);
  const rightArm = resolveArm(body, swapsHands ? leftHand : rightHand, -1);

  const watchesLeftArm = gaze === (swapsHands ? 'rightHand' : 'leftHand');
  const head =
    typeof gaze === 'string'
      ? resolveGazeAtHand(watchesLeftArm ? leftArm : rightArm)
      : resolveGaze(gaze, trunk.waist, sideSign);
  return { trunk, feet, head, leftArm, rightArm };
}
