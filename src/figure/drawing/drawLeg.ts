import { createCircle, drawHull } from './hull';
import { drawEllipse, drawOpenCapsule } from './path';
import { BODY } from '../dimensions';
import type { Foot, Leg } from '../skeleton/leg';
import { type Camera, project } from '../stage/camera';
import { addScaled, lerpVector, subtract } from '../vector';

const ANKLE_RADIUS = 0.0225;
/** Narrower than the thigh, so that the hip stays inside the jacket. */
const HIP_RADIUS = 0.047;
const THIGH_FULLNESS = 0.009;
const CALF_RADIUS = 0.036;
const CALF_FULLNESS = 0.008;
const FULL_GLOW_RADIUS = 0.12;
/** The height of a circle on the floor as a fraction of its width. */
const FLOOR_ASPECT = 0.3;

export function drawTrouserLeg(leg: Leg, camera: Camera): string {
  'worklet';
  const hip = project(camera, leg.hip);
  const knee = project(camera, leg.knee);
  const ankle = project(camera, leg.ankle);
  const calf = lerpVector(knee, ankle, 0.55);
  return (
    drawEllipse(hip, HIP_RADIUS, BODY.thighRadius) +
    drawOpenCapsule(hip, HIP_RADIUS, knee, BODY.kneeRadius, THIGH_FULLNESS) +
    drawEllipse(knee, BODY.kneeRadius, BODY.kneeRadius) +
    drawOpenCapsule(knee, BODY.kneeRadius, calf, CALF_RADIUS) +
    drawOpenCapsule(calf, CALF_RADIUS, lerpVector(knee, ankle, 0.93), ANKLE_RADIUS, CALF_FULLNESS)
  );
}

export function drawShoe(foot: Foot, camera: Camera): string {
  'worklet';
  const heel = project(camera, addScaled(lerpVector(foot.heel, foot.ball, 0.15), foot.up, 0.016));
  const ball = project(camera, addScaled(lerpVector(foot.heel, foot.ball, 0.85), foot.up, 0.016));
  const toe = project(camera, addScaled(lerpVector(foot.ball, foot.toe, 0.6), foot.up, 0.01));
  const ankle = project(camera, addScaled(foot.ankle, foot.up, -0.009));
  const parts = [
    createCircle(heel, 0.016),
    createCircle(ankle, 0.018),
    createCircle(ball, 0.0205),
    createCircle(toe, 0.013),
  ];
  return drawHull(parts, subtract(ball, heel), 12);
}

/** A pool of light on the floor, sized by the foot's `weightShare` from 0 to 1. */
export function drawWeightGlow(foot: Foot, weightShare: number, camera: Camera): string {
  'worklet';
  const { x, z } = lerpVector(foot.heel, foot.toe, 0.5);
  const radius = FULL_GLOW_RADIUS * weightShare ** 0.75;
  return drawEllipse(project(camera, { x, y: 0, z }), radius, radius * FLOOR_ASPECT);
}
