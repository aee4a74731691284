import { drawCurve, drawEllipse, drawLens, drawOpenCapsule, formatPoint } from './path';
import { PICTURE_SCALE } from '../stage/camera';
import { type Transform, transformPoint } from '../transform';
import { lerpVector, RADIANS_PER_DEGREE, type Vector } from '../vector';

// The hair is the part of a sphere above a hairline.

const HAIR_RADIUS = 0.058;
const FAR_SIDE_RADIUS = 0.044;
const NAPE_RADIUS = 0.051;
const BUN_RADIUS = 0.028;

/** `azimuth` is in degrees from the nose toward the left ear, and `elevation` above the ears. */
function getScalpPoint(azimuth: number, elevation: number): Vector {
  const ringRadius = HAIR_RADIUS * Math.cos(elevation * RADIANS_PER_DEGREE);
  return {
    x: ringRadius * Math.sin(azimuth * RADIANS_PER_DEGREE),
    y: HAIR_RADIUS * Math.sin(elevation * RADIANS_PER_DEGREE),
    z: ringRadius * Math.cos(azimuth * RADIANS_PER_DEGREE),
  };
}

/** One turn around the head. The repeated point makes the corner of the side parting. */
const HAIRLINE = [
  getScalpPoint(14, 38),
  getScalpPoint(14, 38),
  getScalpPoint(32, 17),
  getScalpPoint(54, 2),
  getScalpPoint(74, -11),
  getScalpPoint(94, -12),
  getScalpPoint(114, -32),
  getScalpPoint(140, -54),
  getScalpPoint(180, -58),
  getScalpPoint(-140, -54),
  getScalpPoint(-114, -32),
  getScalpPoint(-94, -12),
  getScalpPoint(-74, -11),
  getScalpPoint(-52, 5),
  getScalpPoint(-14, 18),
];

/** Combed lines, each a start, a middle and an end on the scalp. */
const STRANDS: readonly (readonly [Vector, Vector, Vector])[] = [
  [getScalpPoint(14, 38), getScalpPoint(15, 54), getScalpPoint(20, 70)],
  [getScalpPoint(-6, 50), getScalpPoint(-30, 25), getScalpPoint(-66, 18)],
  [getScalpPoint(34, 44), getScalpPoint(44, 23), getScalpPoint(72, 17)],
  [getScalpPoint(72, 46), getScalpPoint(100, 42), getScalpPoint(128, 42)],
  [getScalpPoint(-72, 46), getScalpPoint(-100, 42), getScalpPoint(-128, 42)],
  [getScalpPoint(92, 6), getScalpPoint(120, 8), getScalpPoint(146, 20)],
  [getScalpPoint(-92, 6), getScalpPoint(-120, 8), getScalpPoint(-146, 20)],
  [getScalpPoint(146, -36), getScalpPoint(158, -16), getScalpPoint(168, 4)],
  [getScalpPoint(-146, -36), getScalpPoint(-158, -16), getScalpPoint(-168, 4)],
];

export type HairDrawing = {
  hair: string;
  /** The hair seen past the nape and the forehead, and the bun while it is behind the head. */
  backHair: string;
  frontBun: string;
  hairpin: string;
};

/** Where the hairline between a visible and a hidden point meets the sphere's silhouette. */
function getHorizonPoint(center: Vector, from: Vector, to: Vector): Vector {
  'worklet';
  const crossing = lerpVector(from, to, (center.z - from.z) / (to.z - from.z));
  const distance = Math.hypot(crossing.x - center.x, crossing.y - center.y);
  return lerpVector(center, crossing, (HAIR_RADIUS * PICTURE_SCALE) / distance);
}

function drawHairMass(scalp: Transform): string {
  'worklet';
  const center = scalp.origin;
  const points = HAIRLINE.map(({ x, y, z }) => transformPoint(scalp, x, y, z));
  const farthest = points.reduce((far, point) => (point.z < far.z ? point : far));
  const startIndex = points.indexOf(farthest);

  const visible: Vector[] = [];
  let previous = farthest;
  for (let offset = 1; offset <= points.length; offset++) {
    const point = points[(startIndex + offset) % points.length] ?? farthest;
    const isVisible = point.z > center.z;
    if (isVisible !== previous.z > center.z) visible.push(getHorizonPoint(center, previous, point));
    if (isVisible) visible.push(point);
    previous = point;
  }

  const first = visible[0] ?? farthest;
  const last = visible.at(-1) ?? farthest;
  const size = (HAIR_RADIUS * PICTURE_SCALE) | 0;
  const crown = transformPoint(scalp, 0, size / Math.hypot(scalp.up.x, scalp.up.y), 0);
  const arc = `A${size} ${size} 0 0 ${last.x < first.x ? 1 : 0} `;
  return `${drawCurve('M', visible)}${arc}${formatPoint(crown)}${arc}${formatPoint(first)}Z`;
}

/** `head` is a projected transform. */
export function drawHair(head: Transform): HairDrawing {
  'worklet';
  const scalp = { ...head, origin: transformPoint(head, 0, 0.005, -0.004) };
  const horizon = scalp.origin.z;
  let hair = drawHairMass(scalp);
  for (const strand of STRANDS) {
    const middle = transformPoint(
      scalp,
      strand[1].x * 1.08,
      strand[1].y * 1.04,
      strand[1].z * 1.08,
    );
    if (middle.z < horizon + HAIR_RADIUS * 0.3) continue;
    const start = transformPoint(scalp, strand[0].x, strand[0].y, strand[0].z);
    const end = transformPoint(scalp, strand[2].x, strand[2].y, strand[2].z);
    hair += drawLens(start, middle, end, middle);
  }
  const bunCenter = transformPoint(scalp, 0, 0.046, -0.052);
  const bun = drawEllipse(bunCenter, BUN_RADIUS, BUN_RADIUS * 0.92);
  const isBunInFront = bunCenter.z > horizon + 0.02;
  const farSide =
    drawEllipse(transformPoint(scalp, 0, -0.004, -0.006), NAPE_RADIUS, NAPE_RADIUS) +
    drawEllipse(transformPoint(scalp, 0, 0.012, 0.006), FAR_SIDE_RADIUS, FAR_SIDE_RADIUS);
  const pinTip = transformPoint(scalp, 0.04, 0.046, -0.072);
  const pinHead = transformPoint(scalp, -0.039, 0.07, -0.034);
  return {
    hair,
    backHair: isBunInFront ? farSide : farSide + bun,
    frontBun: isBunInFront ? bun : '',
    hairpin: drawOpenCapsule(pinTip, 0.0005, pinHead, 0.0015) + drawEllipse(pinHead, 0.004, 0.004),
  };
}
