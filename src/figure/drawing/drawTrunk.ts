import { getExtremePoint, projectEllipsoid } from './hull';
import { drawCurve, drawEllipse, drawOpenCapsule, type Point } from './path';
import type { Body } from '../skeleton/body';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, PICTURE_SCALE, projectVector, projectTransform } from '../stage/camera';
import { type Transform, transformPoint } from '../transform';
import {
  addScaled,
  clamp,
  dot,
  getDirection,
  lerpVector,
  scale,
  subtract,
  sumScaled,
  type Vector,
} from '../vector';

const HEM_LENGTH = 0.085;
const PIPING_WIDTH = 0.0036 * PICTURE_SCALE;
/** Radians around the trunk: half a clasp's length, and how far from the viewer one is visible. */
const CLASP_HALF_ANGLE = 0.29;
const VISIBLE_HALF_ANGLE = 1.3;

/** A horizontal cross-section of the jacket, in the projected transform of a spine joint. */
type Section = {
  joint: Transform;
  y: number;
  z: number;
  halfWidth: number;
  halfDepth: number;
};

export type TrunkDrawing = {
  jacket: string;
  trim: string;
};

/** Control points of the near half of a projected ring, from screen right to screen left. */
function getNearArc(center: Vector, across: Vector, ahead: Vector): Point[] {
  'worklet';
  const angle = Math.atan2(ahead.x, across.x);
  const right = sumScaled(across, Math.cos(angle), ahead, Math.sin(angle));
  const conjugate = sumScaled(across, -Math.sin(angle), ahead, Math.cos(angle));
  const near = addScaled(center, conjugate, conjugate.z > 0 ? 0.94 : -0.94);
  return [
    addScaled(center, right, 1),
    addScaled(near, right, 0.9),
    addScaled(near, right, -0.9),
    addScaled(center, right, -1),
  ];
}

/** The hem spreads with the thighs, and its front rests on them when they are raised. */
function getHemArc({ pelvis, leftLeg, rightLeg }: Body, camera: Camera): Point[] {
  'worklet';
  const leftThigh = getDirection(leftLeg.hip, leftLeg.knee);
  const rightThigh = getDirection(rightLeg.hip, rightLeg.knee);
  const meanThigh = lerpVector(leftThigh, rightThigh, 0.5);
  const flexion = clamp(1 + dot(meanThigh, pelvis.up), 0, 1);
  const center = addScaled(pelvis.origin, meanThigh, HEM_LENGTH * (1 - 0.72 * flexion));
  const stride = scale(subtract(leftThigh, rightThigh), HEM_LENGTH / 2);
  const depth = 0.064 + 0.018 * flexion + 0.55 * Math.abs(dot(stride, pelvis.forward));
  return getNearArc(
    projectVector(camera, center),
    projectVector(camera, addScaled(stride, pelvis.left, 0.104 - 0.008 * flexion)),
    projectVector(camera, sumScaled(pelvis.forward, depth, pelvis.up, 0.02 * flexion)),
  );
}

function getSurfacePoint(section: Section, angle: number): Point {
  'worklet';
  const { joint, y, z, halfWidth, halfDepth } = section;
  return transformPoint(
    joint,
    halfWidth * Math.sin(angle),
    y,
    z + halfDepth * 0.95 * Math.cos(angle),
  );
}

/** A band along `curve` that extends by the offset to either side. */
function drawPiping(curve: readonly Point[], offsetX: number, offsetY: number): string {
  'worklet';
  const outward = curve.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
  const inward = curve.map(({ x, y }) => ({ x: x - offsetX, y: y - offsetY }));
  return `${drawCurve('M', outward)}${drawCurve('L', inward.reverse())}Z`;
}

/** A knotted clasp on the center line. The part that has turned out of sight is omitted. */
function drawClasp(section: Section): string {
  'worklet';
  const { joint, halfWidth, halfDepth } = section;
  const viewAngle = Math.atan2(joint.left.z * halfDepth, joint.forward.z * halfWidth);
  const start = Math.max(-CLASP_HALF_ANGLE, viewAngle - VISIBLE_HALF_ANGLE);
  const end = Math.min(CLASP_HALF_ANGLE, viewAngle + VISIBLE_HALF_ANGLE);
  if (start >= end) return '';
  const knotRadius = 0.005 * clamp(Math.min(-start, end) * 8, 0, 1);
  const first = getSurfacePoint(section, end);
  const last = getSurfacePoint(section, start);
  return (
    drawOpenCapsule(first, 0.0021, last, 0.0021) +
    drawEllipse(getSurfacePoint(section, 0), knotRadius, knotRadius)
  );
}

/** The jacket's closure, which narrows to nothing as the center line turns out of sight. */
function drawPlacket(sections: readonly Section[], chest: Transform): string {
  'worklet';
  const width = PIPING_WIDTH * 0.6 * clamp((chest.forward.z - 0.25) * 5, 0, 1);
  if (width === 0) return '';
  return drawPiping(
    sections.map((section) => getSurfacePoint(section, 0)),
    width / 2,
    0,
  );
}

function drawCollar(chest: Transform): string {
  'worklet';
  const lower = getNearArc(
    transformPoint(chest, 0, 0.041, 0.001),
    scale(chest.left, 0.031),
    sumScaled(chest.forward, 0.031, chest.up, -0.006),
  );
  const upper = getNearArc(
    transformPoint(chest, 0, 0.06, 0.003),
    scale(chest.left, 0.025),
    sumScaled(chest.forward, 0.025, chest.up, -0.006),
  );
  return `${drawCurve('M', lower)}${drawCurve('L', upper.reverse())}Z`;
}

export function drawTrunk({ body, rig, breathLevel }: Skeleton, camera: Camera): TrunkDrawing {
  'worklet';
  const chest = projectTransform(camera, body.chest);
  const ribs = projectTransform(camera, body.ribs);
  const waist = projectTransform(camera, body.waist);
  const pelvis = projectTransform(camera, body.pelvis);
  const { shoulderLift, shoulderForward } = rig.trunk;
  const swell = 0.005 * breathLevel;

  const claspSections: Section[] = [
    { joint: chest, y: -0.008, z: 0, halfWidth: 0.073, halfDepth: 0.048 + swell / 2 },
    { joint: ribs, y: 0.027, z: 0.008, halfWidth: 0.075 + swell / 2, halfDepth: 0.06 + swell },
    { joint: ribs, y: -0.028, z: 0.007, halfWidth: 0.07 + swell, halfDepth: 0.054 + swell },
    { joint: waist, y: 0.007, z: 0.006, halfWidth: 0.072 + swell, halfDepth: 0.051 + swell },
  ];
  const sections: Section[] = [
    { joint: chest, y: 0.046, z: 0, halfWidth: 0.027, halfDepth: 0.027 },
    { joint: chest, y: 0.034 + shoulderLift / 2, z: -0.002, halfWidth: 0.05, halfDepth: 0.033 },
    {
      joint: chest,
      y: 0.025 + shoulderLift,
      z: shoulderForward / 2 - 0.002,
      halfWidth: 0.081,
      halfDepth: 0.037,
    },
    ...claspSections,
    { joint: pelvis, y: 0.032, z: -0.003, halfWidth: 0.097, halfDepth: 0.066 },
  ];

  const rightEdge: Point[] = [];
  const leftEdge: Point[] = [];
  for (const { joint, y, z, halfWidth, halfDepth } of sections) {
    const ellipse = projectEllipsoid(joint, [0, y, z, halfWidth, 0, halfDepth]);
    rightEdge.push(getExtremePoint(ellipse, -joint.up.y, joint.up.x));
    leftEdge.unshift(getExtremePoint(ellipse, joint.up.y, -joint.up.x));
  }
  const hem = getHemArc(body, camera);
  const hemPiping = hem.map(({ x, y }) => ({ x, y: y - 2 * PIPING_WIDTH }));
  return {
    jacket: `${drawCurve('M', rightEdge.concat(hem.slice(0, 1)))}${drawCurve('L', hem)}${drawCurve('L', hem.slice(-1).concat(leftEdge))}Z`,
    trim:
      drawCollar(chest) +
      drawPlacket(sections.slice(0, -1), chest) +
      drawPiping(hemPiping, 0, PIPING_WIDTH / 2) +
      claspSections.map(drawClasp).join(''),
  };
}
