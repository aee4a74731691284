import { drawHand, drawPalm } from './drawHand';
import { createCircle, createDisc, drawHull, projectEllipsoid } from './hull';
import { drawOpenCapsule } from './path';
import { BODY } from '../dimensions';
import type { SideSign } from '../skeleton/rig';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, projectVector, projectTransform } from '../stage/camera';
import { convertToLocalPoint, type Transform } from '../transform';
import { clamp, dot, lerpVector, scale, subtract, type Vector } from '../vector';

const ELBOW_RADIUS = 0.025;
const SLEEVE_FULLNESS = 0.004;
/** A limb beside the trunk counts as in front, so that it does not flicker in the front view. */
const FRONT_THRESHOLD = -0.2;
/** These raise the threshold of a segment that points away from the viewer, so its root covers it. */
const UPPER_ARM_BIAS = 0.45;
const FOREARM_BIAS = 0.8;

export type ArmDrawing = {
  upperArm: string;
  forearm: string;
  cuff: string;
  hand: string;
  palm: string;
  isUpperArmInFront: boolean;
  isForearmInFront: boolean;
  nearness: number;
};

/**
 * From -1 behind the trunk to 1 in front of it: how far the plane that separates the segment from
 * the trunk faces the viewer. At 0 that plane is edge-on, and the two do not overlap in the picture.
 */
function getSeparatingPlaneFacing(
  chest: Transform,
  camera: Camera,
  start: Vector,
  end: Vector,
): number {
  'worklet';
  const from = convertToLocalPoint(chest, start);
  const to = convertToLocalPoint(chest, end);
  const fromX = from.x / BODY.trunkHalfWidth;
  const fromZ = from.z / BODY.trunkHalfDepth;
  const deltaX = to.x / BODY.trunkHalfWidth - fromX;
  const deltaZ = to.z / BODY.trunkHalfDepth - fromZ;
  const closest = clamp(
    -(fromX * deltaX + fromZ * deltaZ) / (deltaX ** 2 + deltaZ ** 2 || 1),
    0,
    1,
  );
  const normalX = (fromX + deltaX * closest) / BODY.trunkHalfWidth;
  const normalZ = (fromZ + deltaZ * closest) / BODY.trunkHalfDepth;
  const facing = normalX * dot(chest.left, camera.near) + normalZ * dot(chest.forward, camera.near);
  return facing / Math.hypot(normalX, normalZ);
}

export function drawArm(skeleton: Skeleton, camera: Camera, sideSign: SideSign): ArmDrawing {
  'worklet';
  const arm = sideSign === 1 ? skeleton.leftArm : skeleton.rightArm;
  const { chest } = skeleton.body;
  const { shoulderLift, shoulderForward } = skeleton.rig.trunk;
  const shoulder = projectVector(camera, arm.shoulder);
  const elbow = projectVector(camera, arm.elbow);
  const hand = projectTransform(camera, arm.hand);
  const forearmAxis = scale(subtract(hand.origin, elbow), 1 / BODY.forearm);
  const cuffStart = lerpVector(elbow, hand.origin, 0.74);
  const cuffEnd = lerpVector(elbow, hand.origin, 0.93);
  const upperArmRecession = Math.max(0, (shoulder.z - elbow.z) / BODY.upperArm);
  const forearmRecession = Math.max(0, -forearmAxis.z) * camera.near.z ** 2;

  const armhole = projectEllipsoid(projectTransform(camera, chest), [
    0.076 * sideSign,
    shoulderLift - 0.012,
    shoulderForward,
    0.005,
    0.036,
    0.027,
  ]);
  const deltoid = createCircle(lerpVector(shoulder, elbow, 0.15), 0.027);
  return {
    upperArm: drawHull(
      [armhole, createCircle(shoulder, 0.0195), deltoid, createCircle(elbow, ELBOW_RADIUS)],
      subtract(elbow, shoulder),
      16,
    ),
    forearm: drawOpenCapsule(elbow, ELBOW_RADIUS, cuffStart, 0.0225, SLEEVE_FULLNESS),
    cuff: drawHull(
      [createDisc(cuffStart, 0.0245, forearmAxis), createDisc(cuffEnd, 0.021, forearmAxis)],
      forearmAxis,
      8,
    ),
    hand: drawHand(hand, arm.fingers, lerpVector(elbow, hand.origin, 0.98)),
    palm: drawPalm(hand, arm.fingers),
    isUpperArmInFront:
      getSeparatingPlaneFacing(chest, camera, arm.shoulder, arm.elbow) >
      FRONT_THRESHOLD + UPPER_ARM_BIAS * upperArmRecession,
    isForearmInFront:
      getSeparatingPlaneFacing(chest, camera, arm.elbow, arm.hand.origin) >
      FRONT_THRESHOLD + FOREARM_BIAS * forearmRecession,
    nearness: hand.origin.z,
  };
}
