import type { ArmRig, FingerRig, SideSign, WristAngles } from './rig';
import { solveTwoBone, type TwoBoneSolution } from './twoBone';
import { BODY } from '../dimensions';
import { type Transform, transformDirection } from '../transform';
import {
  addScaled,
  cross,
  getDirection,
  lerpVector,
  normalize,
  orthonormalize,
  RADIANS_PER_DEGREE,
  scale,
  sumScaled,
  type Vector,
} from '../vector';

export type Arm = {
  shoulder: Vector;
  elbow: Vector;
  /** At the wrist. Local x points to the thumb, y along the fingers and z out of the palm. */
  hand: Transform;
  fingers: FingerRig;
};

/** The hand with a straight wrist and its thumb toward the inside of the elbow. */
export function getNeutralHand(limb: TwoBoneSolution, sideSign: SideSign): Transform {
  'worklet';
  const up = getDirection(limb.joint, limb.end);
  const left = orthonormalize(scale(limb.bendDirection, -1), up);
  return { origin: limb.end, left, up, forward: scale(cross(up, left), sideSign) };
}

export function rotateHand(hand: Transform, angles: WristAngles): Transform {
  'worklet';
  const sinRoll = Math.sin(angles.roll * RADIANS_PER_DEGREE);
  const cosRoll = Math.cos(angles.roll * RADIANS_PER_DEGREE);
  const sinFlexion = Math.sin(angles.flexion * RADIANS_PER_DEGREE);
  const cosFlexion = Math.cos(angles.flexion * RADIANS_PER_DEGREE);
  const sinDeviation = Math.sin(angles.deviation * RADIANS_PER_DEGREE);
  const cosDeviation = Math.cos(angles.deviation * RADIANS_PER_DEGREE);
  const palm = sumScaled(hand.forward, cosRoll, hand.left, sinRoll);
  const thumb = sumScaled(hand.left, cosRoll, hand.forward, -sinRoll);
  const fingers = sumScaled(hand.up, cosFlexion, palm, sinFlexion);
  return {
    origin: hand.origin,
    left: sumScaled(thumb, cosDeviation, fingers, -sinDeviation),
    up: sumScaled(fingers, cosDeviation, thumb, sinDeviation),
    forward: sumScaled(palm, cosFlexion, hand.up, -sinFlexion),
  };
}

export function locateWrist(chest: Transform, shoulder: Vector, rig: ArmRig): Vector {
  'worklet';
  const direction = normalize(transformDirection(chest, rig.wristInChest));
  return lerpVector(addScaled(shoulder, direction, rig.reach), rig.wristInRoom, rig.supported);
}

export function solveArm(chest: Transform, shoulder: Vector, rig: ArmRig, sideSign: SideSign): Arm {
  'worklet';
  const wrist = locateWrist(chest, shoulder, rig);
  const pole = transformDirection(chest, rig.elbowInChest);
  const limb = solveTwoBone(shoulder, wrist, pole, BODY.upperArm, BODY.forearm);
  const hand = rotateHand(getNeutralHand(limb, sideSign), rig.wristAngles);
  return { shoulder, elbow: limb.joint, hand, fingers: rig.fingers };
}
