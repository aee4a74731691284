import { BODY, CHAIR, COUNTER } from '@/figure/dimensions';
import type { Prop } from '@/figure/pose';
import type { Arm } from '@/figure/skeleton/arm';
import type { Foot, Leg } from '@/figure/skeleton/leg';
import type { Skeleton } from '@/figure/skeleton/skeleton';
import { convertToLocalPoint, transformPoint } from '@/figure/transform';
import {
  clamp,
  dot,
  getDirection,
  getDistance,
  lerpVector,
  RADIANS_PER_DEGREE,
  type Vector,
} from '@/figure/vector';

export function getAngle(a: Vector, b: Vector) {
  return Math.acos(clamp(dot(a, b), -1, 1)) / RADIANS_PER_DEGREE;
}

export function getKneeBend({ hip, knee, ankle }: Leg) {
  return getAngle(getDirection(hip, knee), getDirection(knee, ankle));
}

export function getFootClearance({ heel, ball }: Foot) {
  return Math.min(heel.y, ball.y);
}

/** A rolling foot keeps its heel or its ball in position; a sliding foot moves both. */
export function getSlideDistance(from: Foot, to: Foot) {
  return Math.min(
    getDistance({ ...from.heel, y: 0 }, { ...to.heel, y: 0 }),
    getDistance({ ...from.ball, y: 0 }, { ...to.ball, y: 0 }),
  );
}

/** Elbow, mid-forearm, wrist, palm and fingers. */
export function getArmPoints({ elbow, hand }: Arm) {
  return [
    elbow,
    lerpVector(elbow, hand.origin, 0.5),
    hand.origin,
    transformPoint(hand, 0, BODY.wristToPalm, 0),
    transformPoint(hand, 0, 0.085, 0),
  ];
}

export function getJoints({ body, head, leftArm, rightArm }: Skeleton) {
  return [
    transformPoint(head, 0, 0, 0.05),
    body.pelvis.origin,
    body.leftShoulder,
    body.rightShoulder,
    ...[leftArm, rightArm].flatMap(getArmPoints),
    ...[body.leftLeg, body.rightLeg].flatMap(({ knee, foot }) => [knee, foot.heel, foot.toe]),
  ];
}

/** 0 on or outside the trunk's surface and 1 on the spine. */
export function getTrunkPenetration({ body }: Skeleton, point: Vector) {
  const depths = [body.pelvis, body.waist, body.ribs].map((joint) => {
    const { x, y, z } = convertToLocalPoint(joint, point);
    if (y < 0 || y > BODY.spineSegment) return 0;
    return 1 - Math.hypot(x / BODY.trunkHalfWidth, z / BODY.trunkHalfDepth);
  });
  return Math.max(...depths);
}

export function getThighPenetration({ hip, knee }: Leg, point: Vector) {
  const along = dot(getDirection(hip, knee), getDirection(hip, point)) * getDistance(hip, point);
  const fraction = clamp(along / BODY.thigh, 0, 1);
  const radius = BODY.thighRadius + (BODY.kneeRadius - BODY.thighRadius) * fraction;
  return radius - getDistance(lerpVector(hip, knee, fraction), point);
}

/** How far `point` is inside `prop`; negative outside it. */
export function getPropPenetration(prop: Prop | undefined, { x, y, z }: Vector) {
  switch (prop?.kind) {
    case undefined:
      return 0;
    case 'wall':
      return (z - prop.z) * Math.sign(prop.z);
    case 'counter': {
      const inset = (prop.placement === 'front' ? z : x) - COUNTER.distance;
      return Math.min(inset, COUNTER.height - y);
    }
    case 'chair': {
      const belowSeat = CHAIR.seatHeight - y;
      return Math.min(CHAIR.halfWidth - Math.abs(x), CHAIR.frontZ - z, belowSeat, 0.03 - belowSeat);
    }
  }
}
