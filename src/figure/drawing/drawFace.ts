import { drawHull, type Ellipsoid, projectEllipsoid } from './hull';
import { drawEllipse, drawLens } from './path';
import { type Transform, transformPoint } from '../transform';
import { clamp, lerp, lerpVector } from '../vector';

const SKULL: Ellipsoid = [0, 0, 0, 0.047, 0.052, 0.051];
const JAW: Ellipsoid = [0, -0.028, 0.012, 0.042, 0.033, 0.039];
const CHIN: Ellipsoid = [0, -0.052, 0.031, 0.019, 0.014, 0.016];
const NOSE_BRIDGE: Ellipsoid = [0, -0.006, 0.046, 0.003, 0.004, 0.003];
const NOSE_TIP: Ellipsoid = [0, -0.025, 0.051, 0.005, 0.0045, 0.009];

/** A crescent on the face: its ends, and the heights of its two control points. */
type Feature = {
  innerX: number;
  outerX: number;
  innerY: number;
  outerY: number;
  innerZ: number;
  outerZ: number;
  upperY: number;
  lowerY: number;
};

const EYELID: Feature = {
  innerX: 0.0108,
  outerX: 0.0305,
  innerY: -0.007,
  outerY: -0.0076,
  innerZ: 0.045,
  outerZ: 0.033,
  upperY: 0.0036,
  lowerY: -0.0006,
};
const IRIS_RADIUS = 0.0043;
const BROW: Feature = {
  innerX: 0.01,
  outerX: 0.032,
  innerY: 0.0095,
  outerY: 0.0055,
  innerZ: 0.046,
  outerZ: 0.033,
  upperY: 0.0142,
  lowerY: 0.0118,
};

export type FaceDrawing = {
  face: string;
  eyes: string;
  lips: string;
  blush: string;
};

/** `visibility` shortens the feature toward its inner end as it turns out of sight. */
function drawFeature(
  head: Transform,
  feature: Feature,
  sideSign: number,
  visibility: number,
): string {
  'worklet';
  if (visibility === 0) return '';
  const inner = transformPoint(head, feature.innerX * sideSign, feature.innerY, feature.innerZ);
  const outer = transformPoint(head, feature.outerX * sideSign, feature.outerY, feature.outerZ);
  const x = ((feature.innerX + feature.outerX) / 2) * sideSign;
  const z = (feature.innerZ + feature.outerZ) / 2 + 0.002;
  const upper = lerpVector(inner, transformPoint(head, x, feature.upperY, z), visibility);
  const lower = lerpVector(inner, transformPoint(head, x, feature.lowerY, z), visibility);
  const end = lerpVector(inner, outer, visibility);
  // Clockwise on either side of the face, so that the eyelid and the iris fill as their union.
  return inner.x < end.x ? drawLens(inner, upper, end, lower) : drawLens(end, upper, inner, lower);
}

/** Follows the eyelid toward its inner end as the eye turns out of sight. */
function drawIris(head: Transform, sideSign: number, visibility: number): string {
  'worklet';
  const x = lerp(EYELID.innerX, EYELID.outerX, 0.45 * visibility) * sideSign;
  const z = lerp(EYELID.innerZ, EYELID.outerZ, 0.33 * visibility);
  const radiusY = IRIS_RADIUS * Math.sqrt(visibility);
  const radiusX = IRIS_RADIUS * visibility * lerp(0.6, 1, head.forward.z);
  return drawEllipse(transformPoint(head, x, -0.007, z), radiusX, radiusY);
}

/** A crescent across the center line, whose far end shortens as the head turns. */
function drawCenteredFeature(
  head: Transform,
  halfWidth: number,
  y: number,
  z: number,
  dips: readonly [number, number],
): string {
  'worklet';
  if (head.forward.z < -0.15) return '';
  const leftX = halfWidth * clamp(1.5 * head.forward.z + head.left.z * 0.9 + 0.3, 0, 1);
  const rightX = -halfWidth * clamp(1.5 * head.forward.z - head.left.z * 0.9 + 0.3, 0, 1);
  const middleX = (leftX + rightX) / 2;
  return drawLens(
    transformPoint(head, leftX, y + leftX * 0.25, z - leftX * 0.6),
    transformPoint(head, middleX, y - dips[0], z),
    transformPoint(head, rightX, y - rightX * 0.25, z + rightX * 0.6),
    transformPoint(head, middleX, y - dips[1], z),
  );
}

/** The side of the nose, which widens as the head turns from the viewer. */
function drawNoseShade(head: Transform): string {
  'worklet';
  if (head.forward.z < -0.15) return '';
  return drawLens(
    transformPoint(head, 0, -0.003, 0.047),
    transformPoint(head, 0, -0.016, 0.051),
    transformPoint(head, 0, -0.026, 0.059),
    transformPoint(head, 0, -0.034, 0.042),
  );
}

/** `head` is a projected transform. */
export function drawFace(head: Transform): FaceDrawing {
  'worklet';
  const outline = [SKULL, JAW, CHIN].map((part) => projectEllipsoid(head, part));
  const nose = [NOSE_BRIDGE, NOSE_TIP].map((part) => projectEllipsoid(head, part));
  let face = drawHull(outline, head.up, 12) + drawHull(nose, head.up, 8);
  let eyes = '';
  let blush = drawNoseShade(head);

  for (const sideSign of [1, -1]) {
    const facing = head.forward.z * 0.85 + head.left.z * 0.5 * sideSign;
    const visibility = clamp(facing * 2.2 + 0.1, 0, 1);
    eyes +=
      drawFeature(head, EYELID, sideSign, visibility) +
      drawFeature(head, BROW, sideSign, visibility) +
      drawIris(head, sideSign, visibility);
    const cheekSize = clamp(facing * 2 - 0.55, 0, 1);
    blush += drawEllipse(
      transformPoint(head, 0.026 * sideSign, -0.026, 0.033),
      0.0095 * cheekSize,
      0.0068 * Math.sqrt(cheekSize),
    );
    face += drawEllipse(transformPoint(head, 0.046 * sideSign, -0.014, -0.002), 0.007, 0.0115);
  }

  const lips =
    drawCenteredFeature(head, 0.0148, -0.042, 0.048, [0.0008, 0.0105]) +
    drawCenteredFeature(head, 0.0058, -0.0275, 0.053, [0.0012, 0.004]);
  return { face, eyes, lips, blush };
}
