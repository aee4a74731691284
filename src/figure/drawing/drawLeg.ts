import { drawEllipse, drawOpenCapsule, type Point } from './path';
import { BODY } from '../dimensions';
import type { Foot, Leg } from '../skeleton/leg';
import { type Camera, project } from '../stage/camera';
import { type Transform, transformPoint } from '../transform';
import { addScaled, lerpVector } from '../vector';

const ANKLE_RADIUS = 0.022;
/** Narrower than the thigh, so that the hip stays inside the jacket. */
const HIP_RADIUS = 0.047;
const THIGH_FULLNESS = 0.006;
const CALF_RADIUS = 0.036;
const CALF_FULLNESS = 0.0068;
const SOCK_RADIUS = 0.0155;
const FULL_GLOW_RADIUS = 0.12;
/** The height of a circle on the floor as a fraction of its width. */
const FLOOR_ASPECT = 0.26;

interface FootDrawing {
  shoe: string;
  /** The sole and the sock, which are drawn behind the shoe. */
  sole: string;
}

interface LegDrawing extends FootDrawing {
  thigh: string;
  shin: string;
}

/** A cloth shoe. Its contrasting sole and sock show the angle of the foot. */
function drawFoot(foot: Foot, sockTop: Point, camera: Camera): FootDrawing {
  'worklet';
  const up = project(camera, foot.up);
  const heel = project(camera, lerpVector(foot.heel, foot.ball, 0.14));
  const ball = project(camera, lerpVector(foot.heel, foot.ball, 0.85));
  const toe = project(camera, lerpVector(foot.ball, foot.toe, 0.62));
  const ankle = project(camera, foot.ankle);
  const instep = addScaled(lerpVector(heel, ball, 0.75), up, 0.023);
  return {
    shoe:
      drawEllipse(instep, 0.0195, 0.0195) +
      drawOpenCapsule(instep, 0.0195, addScaled(heel, up, 0.02), 0.0165, 0.001) +
      drawOpenCapsule(instep, 0.0195, addScaled(toe, up, 0.017), 0.014, 0.002),
    sole:
      drawOpenCapsule(sockTop, SOCK_RADIUS, addScaled(ankle, up, -0.008), SOCK_RADIUS) +
      drawOpenCapsule(addScaled(ball, up, 0.0155), 0.019, addScaled(heel, up, 0.012), 0.0155) +
      drawOpenCapsule(addScaled(instep, up, -0.0075), 0.019, addScaled(toe, up, 0.0115), 0.0148),
  };
}

export function drawLeg(leg: Leg, camera: Camera): LegDrawing {
  'worklet';
  const hip = project(camera, leg.hip);
  const knee = project(camera, leg.knee);
  const ankle = project(camera, leg.ankle);
  const calf = lerpVector(knee, ankle, 0.6);
  const hem = lerpVector(knee, ankle, 0.95);
  const { shoe, sole } = drawFoot(leg.foot, hem, camera);
  return {
    shoe,
    sole,
    thigh:
      drawEllipse(hip, HIP_RADIUS, BODY.thighRadius) +
      drawOpenCapsule(hip, HIP_RADIUS, knee, BODY.kneeRadius, THIGH_FULLNESS),
    shin:
      drawOpenCapsule(calf, CALF_RADIUS, knee, BODY.kneeRadius) +
      drawOpenCapsule(hem, ANKLE_RADIUS, calf, CALF_RADIUS, CALF_FULLNESS),
  };
}

/** Closes the gap between seated thighs that are seen end-on. */
export function drawLap(pelvis: Transform, camera: Camera): string {
  'worklet';
  return drawEllipse(project(camera, transformPoint(pelvis, 0, -0.012, 0.06)), 0.075, 0.05);
}

/** A pool of light on the floor, sized by the foot's `weightShare` from 0 to 1. */
export function drawWeightGlow(foot: Foot, weightShare: number, camera: Camera): string {
  'worklet';
  const { x, z } = lerpVector(foot.heel, foot.toe, 0.5);
  const radius = FULL_GLOW_RADIUS * weightShare ** 0.75;
  return drawEllipse(project(camera, { x, y: 0, z }), radius, radius * FLOOR_ASPECT);
}
