import type { Point } from './path';
import { PICTURE_SCALE } from '../stage/camera';
import { type Transform, transformPoint } from '../transform';

/** An ellipse in the picture: its center and its symmetric 2x2 shape matrix. */
export type Ellipse = Point & {
  xx: number;
  xy: number;
  yy: number;
};

/** A center and three radii, in a body part's local axes. */
export type Ellipsoid = readonly [
  x: number,
  y: number,
  z: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
];

export function createCircle({ x, y }: Point, radius: number): Ellipse {
  'worklet';
  const squared = (radius * PICTURE_SCALE) ** 2;
  return { x, y, xx: squared, xy: 0, yy: squared };
}

/** A flat disc perpendicular to `axis`, which is a projected unit vector. */
export function createDisc({ x, y }: Point, radius: number, axis: Point): Ellipse {
  'worklet';
  const squared = radius * radius;
  const unit = PICTURE_SCALE * PICTURE_SCALE;
  return {
    x,
    y,
    xx: squared * (unit - axis.x * axis.x),
    xy: -squared * axis.x * axis.y,
    yy: squared * (unit - axis.y * axis.y),
  };
}

/** The silhouette of `ellipsoid` under the projected `transform`. */
export function projectEllipsoid(transform: Transform, ellipsoid: Ellipsoid): Ellipse {
  'worklet';
  const { left, up, forward } = transform;
  const center = transformPoint(transform, ellipsoid[0], ellipsoid[1], ellipsoid[2]);
  const a = ellipsoid[3] * ellipsoid[3];
  const b = ellipsoid[4] * ellipsoid[4];
  const c = ellipsoid[5] * ellipsoid[5];
  return {
    x: center.x,
    y: center.y,
    xx: a * left.x * left.x + b * up.x * up.x + c * forward.x * forward.x,
    xy: a * left.x * left.y + b * up.x * up.y + c * forward.x * forward.y,
    yy: a * left.y * left.y + b * up.y * up.y + c * forward.y * forward.y,
  };
}

/** The point of `ellipse` that lies furthest in the direction (`x`, `y`). */
export function getExtremePoint(ellipse: Ellipse, x: number, y: number): Point {
  'worklet';
  const offsetX = ellipse.xx * x + ellipse.xy * y;
  const offsetY = ellipse.xy * x + ellipse.yy * y;
  const extent = Math.sqrt(offsetX * x + offsetY * y) || 1;
  return { x: ellipse.x + offsetX / extent, y: ellipse.y + offsetY / extent };
}

/** The support function: how far `ellipses` extend along the unit vector (`x`, `y`). */
function getSupport(ellipses: readonly Ellipse[], x: number, y: number): number {
  'worklet';
  const xx = x * x;
  const xy = 2 * x * y;
  const yy = y * y;
  let support = -Infinity;
  for (let index = 0; index < ellipses.length; index++) {
    const ellipse = ellipses[index];
    if (!ellipse) break;
    const squared = ellipse.xx * xx + ellipse.xy * xy + ellipse.yy * yy;
    const extent = ellipse.x * x + ellipse.y * y + (squared > 0 ? Math.sqrt(squared) : 0);
    if (extent > support) support = extent;
  }
  return support;
}

/**
 * A smooth convex outline around `ellipses`, from `tangentCount` (a multiple of 4) tangent lines.
 * Two tangents run parallel to `axis`, so a long shape keeps straight sides as it turns.
 */
export function drawHull(ellipses: readonly Ellipse[], axis: Point, tangentCount: number): string {
  'worklet';
  const sinStep = Math.sin((2 * Math.PI) / tangentCount);
  const cosStep = Math.cos((2 * Math.PI) / tangentCount);
  const heading = Math.atan2(axis.y, axis.x);
  let normalX = Math.cos(heading);
  let normalY = Math.sin(heading);
  let support = getSupport(ellipses, normalX, normalY);
  let cornerX = 0;
  let cornerY = 0;
  let start = '';
  let curves = '';

  for (let index = 0; index <= tangentCount; index++) {
    const nextNormalX = normalX * cosStep - normalY * sinStep;
    const nextNormalY = normalX * sinStep + normalY * cosStep;
    const nextSupport = getSupport(ellipses, nextNormalX, nextNormalY);
    const nextCornerX = (support * nextNormalY - nextSupport * normalY) / sinStep;
    const nextCornerY = (nextSupport * normalX - support * nextNormalX) / sinStep;
    const middle = `${((cornerX + nextCornerX) / 2) | 0} ${((cornerY + nextCornerY) / 2) | 0}`;
    if (index === 1) start = middle;
    else if (index > 1) curves += `Q${cornerX | 0} ${cornerY | 0} ${middle}`;
    normalX = nextNormalX;
    normalY = nextNormalY;
    support = nextSupport;
    cornerX = nextCornerX;
    cornerY = nextCornerY;
  }
  return `M${start}${curves}Q${cornerX | 0} ${cornerY | 0} ${start}Z`;
}
