import { type Box, createBoxParts, divideRange, getVisibleFace, type PropPart } from './propPart';
import type { Paint } from '../../drawing/slots';
import type { Vector } from '../../vector';
import type { Camera } from '../camera';

const MORTAR: Paint = { stroke: 'mortar', strokeWidth: 28 };
const SKIRTING: Paint = { fill: 'wood', stroke: 'wood', strokeWidth: 60 };
const TRANSLUCENT: Paint = { fill: 'translucentWall', stroke: 'mortar', strokeWidth: 45 };

const MIN_HALF_WIDTH = 0.3;
const MARGIN = 0.06;
const THICKNESS = 0.11;
const SKIRTING_HEIGHT = 0.045;
const COURSE_COUNT = 15;
const BRICKS_PER_COURSE = 4;

/** Every other course is offset by half a brick. */
function createBricks(course: Box, courseIndex: number): Box[] {
  return divideRange(course.x, BRICKS_PER_COURSE).map(([min, max]) => {
    const offset = ((courseIndex % 2) * (max - min)) / 2;
    return { ...course, x: [min + offset, Math.min(max + offset, course.x[1])] };
  });
}

function createMortar(wall: Box, camera: Camera): PropPart {
  const heights = divideRange([SKIRTING_HEIGHT, wall.y[1]], COURSE_COUNT);
  const courses = heights.map((y) => ({ ...wall, y }));
  return {
    polygons: [
      ...courses.map((course) => getVisibleFace(course, 'x', camera)),
      ...courses.flatMap(createBricks).map((brick) => getVisibleFace(brick, 'z', camera)),
    ],
    paint: MORTAR,
  };
}

function getVisibleSides(box: Box, camera: Camera): Vector[][] {
  return [getVisibleFace(box, 'x', camera), getVisibleFace(box, 'z', camera)];
}

/**
 * A brick wall whose surface is at `z`, higher and wider than all of the teacher's `landmarks`.
 * It is translucent when it would hide her.
 */
export function createWall(z: number, landmarks: readonly Vector[], camera: Camera): PropPart[] {
  const halfWidth = Math.max(MIN_HALF_WIDTH, ...landmarks.map(({ x }) => Math.abs(x) + MARGIN));
  const wall: Box = {
    x: [-halfWidth, halfWidth],
    y: [0, Math.max(...landmarks.map(({ y }) => y)) + MARGIN],
    z: z > 0 ? [z, z + THICKNESS] : [z - THICKNESS, z],
  };
  const mortar = createMortar(wall, camera);

  if (z * camera.near.z > 0) {
    return [
      mortar,
      { polygons: getVisibleSides(wall, camera), paint: TRANSLUCENT, isInFront: true },
    ];
  }
  return [
    ...createBoxParts(wall, { x: 'wallShade', y: 'wallShade', z: 'wall' }, camera),
    mortar,
    { polygons: getVisibleSides({ ...wall, y: [0, SKIRTING_HEIGHT] }, camera), paint: SKIRTING },
  ];
}
