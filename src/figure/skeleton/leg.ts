import type { SideSign } from './rig';
import { solveTwoBone } from './twoBone';
import { BODY } from '../dimensions';
import type { FootPlacement } from '../pose';
import { type Transform, transformPoint } from '../transform';
import {
  addScaled,
  clamp,
  lerpVector,
  RADIANS_PER_DEGREE,
  sumScaled,
  UP,
  type Vector,
} from '../vector';

/** `heel`, `ball` and `toe` are on the sole. */
export type Foot = {
  ankle: Vector;
  heel: Vector;
  ball: Vector;
  toe: Vector;
  /** Horizontal unit vector along the foot. */
  heading: Vector;
  /** Unit normal of the sole. */
  up: Vector;
};

export type Leg = {
  hip: Vector;
  knee: Vector;
  ankle: Vector;
  foot: Foot;
};

export function solveFoot(placement: FootPlacement, sideSign: SideSign): Foot {
  'worklet';
  const yaw = placement.turnOut * sideSign * RADIANS_PER_DEGREE;
  const sinPitch = Math.sin(placement.pitch * RADIANS_PER_DEGREE);
  const cosPitch = Math.cos(placement.pitch * RADIANS_PER_DEGREE);
  const heading = { x: Math.sin(yaw), y: 0, z: Math.cos(yaw) };
  const forward = sumScaled(heading, cosPitch, UP, sinPitch);
  const up = sumScaled(heading, -sinPitch, UP, cosPitch);

  const pivotOffset = placement.pitch > 0 ? -BODY.ankleToHeel : BODY.ankleToBall;
  const flatPosition = { x: placement.x * sideSign, y: placement.lift, z: placement.z };
  const belowAnkle = addScaled(
    addScaled(flatPosition, heading, pivotOffset),
    forward,
    -pivotOffset,
  );
  const ball = addScaled(belowAnkle, forward, BODY.ankleToBall);

  // The toes bend at the ball rather than pass through the floor.
  const toeSine = clamp(sinPitch, -ball.y / BODY.ballToToe, 1);
  const toeDirection = sumScaled(heading, Math.sqrt(1 - toeSine * toeSine), UP, toeSine);
  return {
    ankle: addScaled(belowAnkle, up, BODY.ankleHeight),
    heel: addScaled(belowAnkle, forward, -BODY.ankleToHeel),
    ball,
    toe: addScaled(ball, toeDirection, BODY.ballToToe),
    heading,
    up,
  };
}

/** The knee follows the toes, except that a `suspended` (0 to 1) foot turns at the ankle alone. */
export function solveLeg(
  pelvis: Transform,
  foot: Foot,
  sideSign: SideSign,
  suspended: number,
): Leg {
  'worklet';
  const hip = transformPoint(pelvis, BODY.hipHalfWidth * sideSign, 0, 0);
  // The upward part keeps the pole valid for a horizontal leg.
  const pole = addScaled(lerpVector(foot.heading, pelvis.forward, suspended), UP, 0.6);
  const { joint, end } = solveTwoBone(hip, foot.ankle, pole, BODY.thigh, BODY.shin);
  return { hip, knee: joint, ankle: end, foot };
}
