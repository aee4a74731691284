import { type Foot, type Leg, solveFoot, solveLeg } from './leg';
import type { FeetRig, SideSign, TrunkRig } from './rig';
import { BODY, CHAIR } from '../dimensions';
import { createTransform, type Transform, transformPoint } from '../transform';
import { addScaled, lerp, RADIANS_PER_DEGREE, type Vector } from '../vector';

/** Halfway between an exhale and an inhale. */
export const NEUTRAL_BREATH_LEVEL = 0.5;

const MAX_LEG_REACH = BODY.thigh + BODY.shin - 0.0005;
const HEIGHT_BLEND_DISTANCE = 0.003;
const ANKLE_TO_BALANCE_POINT = 0.015;
const SEATED_WEIGHT_SHIFT = 0.06;
const INHALE_SPINE_GROWTH = 0.022;

type Torso = {
  /** The spine, from the hip joints up to the shoulder line. */
  pelvis: Transform;
  waist: Transform;
  ribs: Transform;
  chest: Transform;
  leftShoulder: Vector;
  rightShoulder: Vector;
};

export type Body = Torso & {
  leftLeg: Leg;
  rightLeg: Leg;
};

/** The greatest height of a pelvis at (`x`, `z`) from which the leg still reaches `foot`. */
function getMaxPelvisHeight(
  x: number,
  z: number,
  turn: number,
  foot: Foot,
  sideSign: SideSign,
): number {
  'worklet';
  const hipOffset = BODY.hipHalfWidth * sideSign;
  const offsetX = x + hipOffset * Math.cos(turn * RADIANS_PER_DEGREE) - foot.ankle.x;
  const offsetZ = z - hipOffset * Math.sin(turn * RADIANS_PER_DEGREE) - foot.ankle.z;
  const heightSquared = MAX_LEG_REACH * MAX_LEG_REACH - offsetX * offsetX - offsetZ * offsetZ;
  return foot.ankle.y + Math.sqrt(Math.max(0, heightSquared));
}

/** Never exceeds `a` or `b`. Unlike `Math.min`, it does not snap a straightening knee. */
function getSmoothMinimum(a: number, b: number): number {
  'worklet';
  return (a + b - Math.hypot(a - b, HEIGHT_BLEND_DISTANCE)) / 2;
}

export function locatePelvis(
  trunk: TrunkRig,
  feet: FeetRig,
  leftFoot: Foot,
  rightFoot: Foot,
): Vector {
  'worklet';
  const bias = feet.leftWeight - 0.5;
  // Proportional to the weight near the middle, easing to 85% of the way while both feet are down.
  const leftShare = 0.5 + lerp(bias * (1.05 - 1.4 * bias * bias), bias, feet.oneLegged);
  const standingX = lerp(-feet.right.x, feet.left.x, leftShare);
  const standingZ = lerp(feet.right.z, feet.left.z, leftShare) + ANKLE_TO_BALANCE_POINT;
  const heelRise = Math.min(leftFoot.ankle.y, rightFoot.ankle.y) - BODY.ankleHeight;

  const x = lerp(standingX, bias * SEATED_WEIGHT_SHIFT, trunk.seated);
  const z = lerp(standingZ, 0, trunk.seated) + trunk.pelvisForward;
  const maxHeight = Math.min(
    getMaxPelvisHeight(x, z, trunk.pelvisTurn, leftFoot, 1),
    getMaxPelvisHeight(x, z, trunk.pelvisTurn, rightFoot, -1),
  );
  const height = lerp(BODY.hipHeight + heelRise, CHAIR.hipHeight, trunk.seated) - trunk.sink;
  const y = getSmoothMinimum(height, maxHeight);
  return { x, y, z };
}

/** The next spine joint, which takes `share` of the spine's total twist, arch and side bend. */
function extendSpine(below: Transform, trunk: TrunkRig, share: number, length: number): Transform {
  'worklet';
  return createTransform(
    addScaled(below.origin, below.up, length),
    lerp(trunk.pelvisTurn, trunk.waist, share),
    trunk.hinge + trunk.arch * (1 - 2 * share),
    trunk.sideBend * share,
  );
}

/** `origin` is the position of the pelvis. */
export function solveTorso(origin: Vector, trunk: TrunkRig, breathLevel: number): Torso {
  'worklet';
  // An arch tips the pelvis forward and the chest back, which curves the spine between them.
  const pelvis = createTransform(origin, trunk.pelvisTurn, trunk.hinge + trunk.arch, 0);
  const segmentLength =
    BODY.spineSegment * (1 + INHALE_SPINE_GROWTH * (breathLevel - NEUTRAL_BREATH_LEVEL));
  const waist = extendSpine(pelvis, trunk, 0.5, segmentLength);
  const ribs = extendSpine(waist, trunk, 0.9, segmentLength);
  const chest = extendSpine(ribs, trunk, 1, segmentLength);
  const { shoulderLift, shoulderForward } = trunk;
  return {
    pelvis,
    waist,
    ribs,
    chest,
    leftShoulder: transformPoint(chest, BODY.shoulderHalfWidth, shoulderLift, shoulderForward),
    rightShoulder: transformPoint(chest, -BODY.shoulderHalfWidth, shoulderLift, shoulderForward),
  };
}

export function solveBody(trunk: TrunkRig, feet: FeetRig, breathLevel: number): Body {
  'worklet';
  const leftFoot = solveFoot(feet.left, 1);
  const rightFoot = solveFoot(feet.right, -1);
  const torso = solveTorso(locatePelvis(trunk, feet, leftFoot, rightFoot), trunk, breathLevel);
  return {
    ...torso,
    leftLeg: solveLeg(torso.pelvis, leftFoot, 1, feet.oneLegged * (1 - feet.leftWeight)),
    rightLeg: solveLeg(torso.pelvis, rightFoot, -1, feet.oneLegged * feet.leftWeight),
  };
}
