import type { Camera } from './camera';
import { CHAIR, COUNTER } from '../dimensions';
import type { Paint } from '../drawing/slots';
import type { Prop } from '../pose';
import type { Vector } from '../vector';

const POST: Paint = { stroke: 'woodShade', strokeWidth: 170 };
const BOARD: Paint = { fill: 'wood', stroke: 'wood', strokeWidth: 170 };
const BOARD_EDGE: Paint = { fill: 'woodShade', stroke: 'woodShade', strokeWidth: 170 };
const GLASS: Paint = { fill: 'glass', stroke: 'glassLine', strokeWidth: 45 };

const WALL_HALF_WIDTH = 0.32;
const WALL_HEIGHT = 1.08;

/** A polygon in the room; with two points, a post. */
export interface PropPart {
  points: Vector[];
  paint: Paint;
  isInFront: boolean;
}

function createSurface(
  y: number,
  minX: number,
  maxX: number,
  minZ: number,
  maxZ: number,
): Vector[] {
  return [
    { x: minX, y, z: minZ },
    { x: maxX, y, z: minZ },
    { x: maxX, y, z: maxZ },
    { x: minX, y, z: maxZ },
  ];
}

function createPanel(z: number, halfWidth: number, minY: number, maxY: number): Vector[] {
  return [
    { x: -halfWidth, y: minY, z },
    { x: halfWidth, y: minY, z },
    { x: halfWidth, y: maxY, z },
    { x: -halfWidth, y: maxY, z },
  ];
}

function createLeg(corner: Vector): PropPart {
  return { points: [corner, { ...corner, y: 0.006 }], paint: POST, isInFront: false };
}

/** Four legs under a board whose corners are `top`. */
function createTable(top: Vector[]): PropPart[] {
  const edge = top.map((corner) => ({ ...corner, y: corner.y - 0.01 }));
  return [
    ...top.map(createLeg),
    { points: edge, paint: BOARD_EDGE },
    { points: top, paint: BOARD },
  ].map((part) => ({ ...part, isInFront: false }));
}

function createChair(camera: Camera): PropPart[] {
  const { halfWidth, backZ, frontZ, backHeight } = CHAIR;
  const seatY = CHAIR.seatHeight - 0.008;
  const topZ = backZ - 0.025;
  const isInFront = camera.near.z < 0;
  const backPosts = [-halfWidth, halfWidth].map((x) => ({
    points: [
      { x, y: seatY, z: backZ },
      { x, y: backHeight, z: topZ },
    ],
    paint: POST,
    isInFront,
  }));
  const backrest = {
    points: createPanel(topZ, halfWidth, backHeight - 0.035, backHeight),
    paint: BOARD,
    isInFront,
  };
  return [
    ...backPosts,
    backrest,
    ...createTable(createSurface(seatY, -halfWidth, halfWidth, backZ, frontZ)),
  ];
}

/** The top is always behind the teacher's hands; the outer edge covers her when it is nearer. */
function createCounter(placement: 'front' | 'left', camera: Camera): PropPart[] {
  const { distance, depth } = COUNTER;
  const y = COUNTER.height - 0.008;
  const axis = placement === 'front' ? 'z' : 'x';
  const top =
    placement === 'front'
      ? createSurface(y, -0.26, 0.26, distance, distance + depth)
      : createSurface(y, distance, distance + depth, -0.1, 0.32);
  const outerEdge = top
    .filter((corner) => corner[axis] > distance)
    .map((corner) => ({ ...corner, y: y - 0.01 }));
  const apron = [
    ...outerEdge,
    ...outerEdge.map((corner) => ({ ...corner, y: y - 0.03 })).reverse(),
  ];
  const isInFront = camera.near[axis] > 0;
  return [
    ...createTable(top),
    ...outerEdge.map((corner) => ({ ...createLeg(corner), isInFront })),
    { points: apron, paint: BOARD_EDGE, isInFront },
  ];
}

/** The parts of `prop`, back to front. */
export function createPropParts(prop: Prop | undefined, camera: Camera): PropPart[] {
  switch (prop?.kind) {
    case undefined:
      return [];
    case 'chair':
      return createChair(camera);
    case 'counter':
      return createCounter(prop.placement, camera);
    case 'wall': {
      const points = createPanel(prop.z, WALL_HALF_WIDTH, 0, WALL_HEIGHT);
      return [{ points, paint: GLASS, isInFront: prop.z * camera.near.z > 0 }];
    }
  }
}
