import { type Arm, locateWrist, solveArm } from './arm';
import { type Body, locatePelvis, solveBody, solveTorso } from './body';
import { solveFoot } from './leg';
import type { Rig } from './rig';
import { createTransform, type Transform, transformPoint } from '../transform';
import type { Vector } from '../vector';

const CHEST_TO_NECK_PIVOT = 0.064;
const NECK_PIVOT_TO_HEAD = 0.064;

export type Skeleton = {
  rig: Rig;
  breathLevel: number;
  body: Body;
  /** At the center of the skull. */
  head: Transform;
  leftArm: Arm;
  rightArm: Arm;
};

function solveHead(chest: Transform, { trunk, head }: Rig): Transform {
  'worklet';
  const pivot = createTransform(
    transformPoint(chest, 0, CHEST_TO_NECK_PIVOT, 0.004 - head.retraction),
    trunk.waist + head.turn,
    trunk.hinge - trunk.arch / 2 + head.nod,
    trunk.sideBend + head.tilt,
  );
  const { left, up, forward } = pivot;
  return { origin: transformPoint(pivot, 0, NECK_PIVOT_TO_HEAD, 0.004), left, up, forward };
}

/** Cheaper than `solveSkeleton`: it omits the legs, the head, the elbows and the hands. */
export function solveWrists(rig: Rig, breathLevel: number): { left: Vector; right: Vector } {
  'worklet';
  const { trunk, feet } = rig;
  const origin = locatePelvis(trunk, feet, solveFoot(feet.left, 1), solveFoot(feet.right, -1));
  const { chest, leftShoulder, rightShoulder } = solveTorso(origin, trunk, breathLevel);
  return {
    left: locateWrist(chest, leftShoulder, rig.leftArm),
    right: locateWrist(chest, rightShoulder, rig.rightArm),
  };
}

export function solveSkeleton(rig: Rig, breathLevel: number): Skeleton {
  'worklet';
  const body = solveBody(rig.trunk, rig.feet, breathLevel);
  return {
    rig,
    breathLevel,
    body,
    head: solveHead(body.chest, rig),
    leftArm: solveArm(body.chest, body.leftShoulder, rig.leftArm, 1),
    rightArm: solveArm(body.chest, body.rightShoulder, rig.rightArm, -1),
  };
}
