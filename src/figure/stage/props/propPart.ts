import type { Paint, TeacherColor } from '../../drawing/slots';
import type { Vector } from '../../vector';
import type { Camera } from '../camera';

/** Closes the hairline gaps that antialiasing leaves between adjacent faces. */
const SEAM_WIDTH = 24;

export type Range = readonly [min: number, max: number];

/** An axis-aligned box in the room. */
export type Box = Record<keyof Vector, Range>;

/** Polygons in the room that share a paint. A polygon of two points is a line. */
export type PropPart = {
  polygons: Vector[][];
  paint: Paint;
  /** True when the part is drawn over the teacher. */
  isInFront?: boolean;
};

/** Of the two faces of `box` that are perpendicular to `axis`, the one that `camera` sees. */
export function getVisibleFace(box: Box, axis: keyof Vector, camera: Camera): Vector[] {
  const [first, second] = ({ x: ['z', 'y'], y: ['x', 'z'], z: ['x', 'y'] } as const)[axis];
  const origin = { x: 0, y: 0, z: 0, [axis]: box[axis][camera.near[axis] > 0 ? 1 : 0] };
  return [
    { ...origin, [first]: box[first][0], [second]: box[second][0] },
    { ...origin, [first]: box[first][1], [second]: box[second][0] },
    { ...origin, [first]: box[first][1], [second]: box[second][1] },
    { ...origin, [first]: box[first][0], [second]: box[second][1] },
  ];
}

/** The three visible faces of `box`, each in the color given for its axis. */
export function createBoxParts(
  box: Box,
  colors: Record<keyof Vector, TeacherColor>,
  camera: Camera,
): PropPart[] {
  return (['x', 'z', 'y'] as const).map((axis) => ({
    polygons: [getVisibleFace(box, axis, camera)],
    paint: { fill: colors[axis], stroke: colors[axis], strokeWidth: SEAM_WIDTH },
  }));
}

export function insetRange([min, max]: Range, inset: number): Range {
  return [min + inset, max - inset];
}

export function divideRange([min, max]: Range, count: number): Range[] {
  const length = (max - min) / count;
  return Array.from({ length: count }, (_, index) => [
    min + index * length,
    min + (index + 1) * length,
  ]);
}
