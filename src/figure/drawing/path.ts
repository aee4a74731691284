import { PICTURE_SCALE } from '../stage/camera';
import { clamp } from '../vector';

// Points are in picture units and radii in body heights. Closed shapes wind clockwise, so that
// overlapping shapes in one path fill as their union.

export type Point = {
  x: number;
  y: number;
};

/** Truncates to integers, which format fastest and are never NaN. */
export function formatPoint(point: Point): string {
  'worklet';
  return `${point.x | 0} ${point.y | 0}`;
}

/** A smooth curve from the first point to the last; the others are control points. */
export function drawCurve(command: 'M' | 'L', points: readonly Point[]): string {
  'worklet';
  let path = '';
  for (let index = 0; index < points.length - 1; index++) {
    const point = points[index];
    const next = points[index + 1];
    if (!point || !next) break;
    const share = index === points.length - 2 ? 1 : 0.5;
    const endX = point.x + (next.x - point.x) * share;
    const endY = point.y + (next.y - point.y) * share;
    path +=
      index === 0
        ? command + formatPoint(point)
        : `Q${point.x | 0} ${point.y | 0} ${endX | 0} ${endY | 0}`;
  }
  return path;
}

export function drawPolygon(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** The area between two curves from `start` to `end`. With one control point it is only a line. */
export function drawLens(start: Point, control: Point, end: Point, returnControl: Point): string {
  'worklet';
  const origin = formatPoint(start);
  return `M${origin}Q${formatPoint(control)} ${formatPoint(end)}Q${formatPoint(returnControl)} ${origin}`;
}

export function drawEllipse(center: Point, radiusX: number, radiusY: number): string {
  'worklet';
  const x = (radiusX * PICTURE_SCALE) | 0;
  const y = (radiusY * PICTURE_SCALE) | 0;
  if (x <= 0 || y <= 0) return '';
  const arc = `a${x} ${y} 0 0 1 `;
  return `M${(center.x - x) | 0} ${center.y | 0}${arc}${2 * x} 0${arc}${-2 * x} 0Z`;
}

/**
 * A tapered limb with a round end, whose sides curve outward by `fullness`.
 * It is left open across `start`, so no outline shows there.
 */
export function drawOpenCapsule(
  start: Point,
  startRadius: number,
  end: Point,
  endRadius: number,
  fullness = 0,
): string {
  'worklet';
  const startSize = startRadius * PICTURE_SCALE;
  const endSize = (endRadius * PICTURE_SCALE) | 0;
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  const heading = Math.atan2(end.y - start.y, end.x - start.x);
  const spread = Math.acos(clamp((startSize - endSize) / length, 0, 0.3));
  const firstX = Math.cos(heading - spread);
  const firstY = Math.sin(heading - spread);
  const secondX = Math.cos(heading + spread);
  const secondY = Math.sin(heading + spread);
  const middleX = (start.x + end.x) / 2;
  const middleY = (start.y + end.y) / 2;
  const middleSize = (startSize + endSize) / 2 + fullness * PICTURE_SCALE;
  return (
    `M${(start.x + firstX * startSize) | 0} ${(start.y + firstY * startSize) | 0}` +
    `Q${(middleX + firstX * middleSize) | 0} ${(middleY + firstY * middleSize) | 0} ` +
    `${(end.x + firstX * endSize) | 0} ${(end.y + firstY * endSize) | 0}` +
    `A${endSize} ${endSize} 0 0 1 ${(end.x + secondX * endSize) | 0} ${(end.y + secondY * endSize) | 0}` +
    `Q${(middleX + secondX * middleSize) | 0} ${(middleY + secondY * middleSize) | 0} ` +
    `${(start.x + secondX * startSize) | 0} ${(start.y + secondY * startSize) | 0}`
  );
}
