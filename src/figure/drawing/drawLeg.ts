import { createCircle, drawHull } from './hull';
import { drawEllipse, drawOpenCapsule } from './path';
import { BODY } from '../dimensions';
import type { Foot, Leg } from '../skeleton/leg';
import { type Camera, project } from '../stage/camera';
import { addScaled, lerpVector, subtract } from '../vector';

const KNEE_RADIUS = 0.038;
const CALF_RADIUS = 0.031;
const FULL_GLOW_RADIUS = 0.115;
/** The height of a circle on the floor as a fraction of its width. */
export const FLOOR_ASPECT = 0.27;

export function drawTrouserLeg(leg: Leg, camera: Camera): string {
  'worklet';
  const hip = project(camera, leg.hip);
  const knee = project(camera, leg.knee);
  const ankle = project(camera, leg.ankle);
  const calf = lerpVector(knee, ankle, 0.76);
  return (
    drawEllipse(hip, BODY.thighRadius, BODY.thighRadius) +
    drawOpenCapsule(hip, BODY.thighRadius, knee, KNEE_RADIUS) +
    drawEllipse(knee, KNEE_RADIUS, KNEE_RADIUS) +
    drawOpenCapsule(knee, KNEE_RADIUS, calf, CALF_RADIUS) +
    drawOpenCapsule(calf, CALF_RADIUS, lerpVector(knee, ankle, 0.92), 0.02)
  );
}

export function drawShoe(foot: Foot, camera: Camera): string {
  'worklet';
  const heel = project(camera, addScaled(lerpVector(foot.heel, foot.ball, 0.1), foot.up, 0.016));
  const ball = project(camera, addScaled(lerpVector(foot.heel, foot.ball, 0.85), foot.up, 0.016));
  const toe = project(camera, addScaled(lerpVector(foot.ball, foot.toe, 0.6), foot.up, 0.01));
  const ankle = project(camera, foot.ankle);
  const parts = [
    createCircle(heel, 0.018),
    createCircle(ankle, 0.016),
    createCircle(ball, 0.02),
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
