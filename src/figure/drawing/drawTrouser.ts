import { drawLens, formatPoint, type Point } from './path';
import { BODY } from '../dimensions';
import { PICTURE_SCALE } from '../stage/camera';
import { clamp, lerpVector, type Vector } from '../vector';

// Radii are in picture units.
/** Narrower than the thigh, so that the hip stays inside the jacket. */
const HIP_RADIUS = Math.round(0.047 * PICTURE_SCALE);
const KNEE_RADIUS = Math.round(BODY.kneeRadius * PICTURE_SCALE);
const HEM_RADIUS = 0.022 * PICTURE_SCALE;
const THIGH_CONTROL_RADIUS = 0.051 * PICTURE_SCALE;
const CALF_CONTROL_RADIUS = 0.044 * PICTURE_SCALE;
/** The knee gets a contour once this fraction of the thigh's length points at the viewer. */
const END_ON_THRESHOLD = 0.8;
/** A thigh that appears shorter than this is turned toward the shin, so the outline cannot fold. */
const MIN_THIGH_LENGTH = 0.08 * PICTURE_SCALE;

/** A bone in the picture. `direction` is a unit vector that points down the leg. */
type Segment = {
  direction: Point;
  length: number;
};

function createSegment(start: Point, end: Point): Segment {
  'worklet';
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length }, length };
}

function createThighSegment(hip: Point, knee: Point, shin: Segment): Segment {
  'worklet';
  const thigh = createSegment(hip, knee);
  if (thigh.length >= MIN_THIGH_LENGTH) return thigh;
  const extension = 4 * (MIN_THIGH_LENGTH - thigh.length);
  return createSegment(hip, {
    x: knee.x + shin.direction.x * extension,
    y: knee.y + shin.direction.y * extension,
  });
}

/** Formats `center` moved `across` the segment (positive is counterclockwise) and `along` it. */
function formatOffset(center: Point, { direction }: Segment, across: number, along = 0): string {
  'worklet';
  return formatPoint({
    x: center.x + direction.y * across + direction.x * along,
    y: center.y - direction.x * across + direction.y * along,
  });
}

/** A line over the top of a knee that points at the viewer, where the outline shows no bend. */
function drawKneeContour(hip: Vector, knee: Vector): string {
  'worklet';
  const size = KNEE_RADIUS * clamp(((knee.z - hip.z) / BODY.thigh - END_ON_THRESHOLD) * 8, 0, 0.85);
  if (size === 0) return '';
  const y = knee.y - KNEE_RADIUS * 0.35;
  const control = { x: knee.x, y: y - size * 1.2 };
  return drawLens({ x: knee.x - size, y }, control, { x: knee.x + size, y }, control);
}

/** One clockwise outline from hip to hem, so that no stroke crosses the leg. Points are projected. */
export function drawTrouser(hip: Vector, knee: Vector, hem: Vector): string {
  'worklet';
  const shin = createSegment(knee, hem);
  const thigh = createThighSegment(hip, knee, shin);
  const midThigh = lerpVector(hip, knee, 0.5);
  const calf = lerpVector(knee, hem, 0.82);
  const bendSine = thigh.direction.x * shin.direction.y - thigh.direction.y * shin.direction.x;
  const bendCosine = thigh.direction.x * shin.direction.x + thigh.direction.y * shin.direction.y;

  // Inside the bend, both edges stop short of the knee, where they meet. Outside, an arc joins them.
  const inset = Math.min(
    (KNEE_RADIUS * Math.abs(bendSine)) / (1 + bendCosine || 1),
    thigh.length / 2,
  );
  const firstInset = bendSine < 0 ? inset : 0;
  const secondInset = inset - firstInset;
  const kneeArc = `A${KNEE_RADIUS} ${KNEE_RADIUS} 0 0 1 `;
  const start = formatOffset(hip, thigh, HIP_RADIUS);
  return (
    `M${start}` +
    `Q${formatOffset(midThigh, thigh, THIGH_CONTROL_RADIUS)} ${formatOffset(knee, thigh, KNEE_RADIUS, -firstInset)}` +
    `${firstInset > 0 ? 'L' : kneeArc}${formatOffset(knee, shin, KNEE_RADIUS, firstInset)}` +
    `Q${formatOffset(calf, shin, CALF_CONTROL_RADIUS)} ${formatOffset(hem, shin, HEM_RADIUS)}` +
    `Q${formatOffset(hem, shin, 0, HEM_RADIUS / 2)} ${formatOffset(hem, shin, -HEM_RADIUS)}` +
    `Q${formatOffset(calf, shin, -CALF_CONTROL_RADIUS)} ${formatOffset(knee, shin, -KNEE_RADIUS, secondInset)}` +
    `${secondInset > 0 ? 'L' : kneeArc}${formatOffset(knee, thigh, -KNEE_RADIUS, -secondInset)}` +
    `Q${formatOffset(midThigh, thigh, -THIGH_CONTROL_RADIUS)} ${formatOffset(hip, thigh, -HIP_RADIUS)}` +
    `A${HIP_RADIUS} ${HIP_RADIUS} 0 0 1 ${start}Z` +
    drawKneeContour(hip, knee)
  );
}
