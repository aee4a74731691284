import { BODY } from '../dimensions';
import type { HandShape, HandTarget } from '../pose';
import { getNeutralHand, rotateHand } from '../skeleton/arm';
import type { Body } from '../skeleton/body';
import type { ArmRig, FingerRig, SideSign, WristAngles } from '../skeleton/rig';
import { solveTwoBone } from '../skeleton/twoBone';
import {
  createTransform,
  convertToLocalDirection,
  type Transform,
  transformDirection,
  transformPoint,
} from '../transform';
import {
  addScaled,
  clamp,
  cross,
  dot,
  getDirection,
  getDistance,
  lerp,
  lerpVector,
  normalize,
  orthonormalize,
  RADIANS_PER_DEGREE,
  scale,
  subtract,
  type Vector,
} from '../vector';

const MAX_WRIST_FLEXION = 72;
const MAX_WRIST_DEVIATION = 28;
const MAX_SUPINATION = 115;
const MAX_PRONATION = 135;
/** Leaves about 18 degrees of bend in the elbow. */
const MAX_ARM_REACH = (BODY.upperArm + BODY.forearm) * 0.988;
/** The wrist's position and the hand's direction depend on each other, so they are iterated. */
const ITERATION_COUNT = 3;

const FINGER_RIGS: Record<HandShape, FingerRig> = {
  open: { curl: 0.13, indexCurl: 0.07, spread: 0.45 },
  flat: { curl: 0, indexCurl: 0, spread: 0.35 },
  spread: { curl: 0, indexCurl: 0, spread: 1 },
  cupped: { curl: 0.35, indexCurl: 0.3, spread: 0.25 },
  fist: { curl: 1, indexCurl: 1, spread: 0 },
  hook: { curl: 0.4, indexCurl: 0.4, spread: -0.8 },
  point: { curl: 0.9, indexCurl: 0, spread: 1 },
};

function applySideSign({ x, y, z }: Vector, sideSign: SideSign): Vector {
  return { x: x * sideSign, y, z };
}

/** The palm's center, with the axes in which the target's directions are written. */
function locatePalm(body: Body, target: HandTarget, sideSign: SideSign): Transform {
  const { x, y, z } = applySideSign(target.position, sideSign);
  switch (target.anchor) {
    case 'chest':
      return { ...body.chest, origin: transformPoint(body.chest, x, y - BODY.shoulderHeight, z) };
    case 'pelvis':
      return { ...body.pelvis, origin: transformPoint(body.pelvis, x, y - BODY.hipHeight, z) };
    case 'room':
      return createTransform({ x, y, z }, 0, 0, 0);
    case 'thigh': {
      const { hip, knee } = sideSign === 1 ? body.leftLeg : body.rightLeg;
      const forward = getDirection(hip, knee);
      const left = orthonormalize(body.pelvis.left, forward);
      const thigh = { origin: lerpVector(hip, knee, z), left, up: cross(forward, left), forward };
      return {
        ...thigh,
        origin: transformPoint(thigh, x, y + lerp(BODY.thighRadius, BODY.kneeRadius, z), 0),
      };
    }
  }
}

/** Down and a little outward; further outward as the hand crosses the body, to clear the trunk. */
function getDefaultElbow(reachInChest: Vector, sideSign: SideSign): Vector {
  const crossing = Math.max(0, -reachInChest.x * sideSign);
  return { x: 0.55 + 2.2 * crossing, y: -1, z: 0.7 * reachInChest.y };
}

/** Fingers continue the forearm, except that a push points them up and a press forward. */
function getDefaultFingers(palm: Vector, forearm: Vector, chest: Transform): Vector {
  const pushDirection = addScaled(chest.up, chest.forward, -dot(palm, chest.up));
  const pushAmount = Math.max(0, dot(palm, forearm));
  return addScaled(forearm, pushDirection, 2 * pushAmount * pushAmount);
}

function getWristAngles(neutralHand: Transform, thumb: Vector, fingers: Vector): WristAngles {
  const localThumb = convertToLocalDirection(neutralHand, thumb);
  const signedRoll = Math.atan2(-localThumb.z, localThumb.x) / RADIANS_PER_DEGREE;
  const roll = clamp(signedRoll, -MAX_PRONATION, MAX_SUPINATION);
  const rolledHand = rotateHand(neutralHand, { roll, flexion: 0, deviation: 0 });
  const localFingers = convertToLocalDirection(rolledHand, fingers);
  const flexion = Math.atan2(localFingers.z, localFingers.y) / RADIANS_PER_DEGREE;
  const deviation = Math.asin(clamp(localFingers.x, -1, 1)) / RADIANS_PER_DEGREE;
  return {
    roll,
    flexion: clamp(flexion, -MAX_WRIST_FLEXION, MAX_WRIST_FLEXION),
    deviation: clamp(deviation, -MAX_WRIST_DEVIATION, MAX_WRIST_DEVIATION),
  };
}

/** Converts palm directions to joint angles, so that a blended hand turns the way a forearm can. */
export function resolveArm(body: Body, target: HandTarget, sideSign: SideSign): ArmRig {
  const { chest } = body;
  const shoulder = sideSign === 1 ? body.leftShoulder : body.rightShoulder;
  const anchor = locatePalm(body, target, sideSign);
  const palm = normalize(transformDirection(anchor, applySideSign(target.palm, sideSign)));
  const reachInChest = convertToLocalDirection(chest, getDirection(shoulder, anchor.origin));
  const elbow = target.elbow ?? getDefaultElbow(reachInChest, sideSign);
  const elbowInChest = orthonormalize(applySideSign(elbow, sideSign), reachInChest);
  const pole = transformDirection(chest, elbowInChest);
  const isSupported = target.anchor === 'room' || target.anchor === 'thigh';

  let wrist = anchor.origin;
  let wristAngles: WristAngles = { roll: 0, flexion: 0, deviation: 0 };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const limb = solveTwoBone(shoulder, wrist, pole, BODY.upperArm, BODY.forearm);
    const neutralHand = getNeutralHand(limb, sideSign);
    const fingerHint = target.fingers
      ? transformDirection(anchor, applySideSign(target.fingers, sideSign))
      : getDefaultFingers(palm, neutralHand.up, chest);
    const fingers = orthonormalize(fingerHint, palm);
    wristAngles = getWristAngles(neutralHand, scale(cross(palm, fingers), sideSign), fingers);
    wrist = addScaled(anchor.origin, rotateHand(neutralHand, wristAngles).up, -BODY.wristToPalm);
    if (!isSupported && getDistance(shoulder, wrist) > MAX_ARM_REACH) {
      wrist = addScaled(shoulder, getDirection(shoulder, wrist), MAX_ARM_REACH);
    }
  }

  return {
    wristInChest: convertToLocalDirection(chest, subtract(wrist, shoulder)),
    reach: getDistance(shoulder, wrist),
    wristInRoom: wrist,
    supported: isSupported ? 1 : 0,
    elbowInChest,
    wristAngles,
    fingers: FINGER_RIGS[target.shape ?? 'open'],
  };
}
