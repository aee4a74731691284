import { type Box, getVisibleFace, type PropPart, type Range } from './propPart';
import { CHAIR } from '../../dimensions';
import type { Paint } from '../../drawing/slots';
import type { Vector } from '../../vector';
import type { Camera } from '../camera';

const POST: Paint = { stroke: 'woodShade', strokeWidth: 190 };
const BOARD: Paint = { fill: 'wood', stroke: 'wood', strokeWidth: 190 };
const BOARD_EDGE: Paint = { fill: 'woodShade', stroke: 'woodShade', strokeWidth: 190 };

const WIDTH: Range = [-CHAIR.halfWidth, CHAIR.halfWidth];
const SEAT_Y = CHAIR.seatHeight - 0.008;
const SEAT: Box = { x: WIDTH, y: [SEAT_Y, SEAT_Y], z: [CHAIR.backZ, CHAIR.frontZ] };
/** The part of the seat behind the teacher, which covers her shins when she is seen from behind. */
const SEAT_REAR: Box = { ...SEAT, z: [CHAIR.backZ, -0.06] };
const BACKREST_Z = CHAIR.backZ - 0.025;
const BACKREST: Box = {
  x: WIDTH,
  y: [CHAIR.backHeight - 0.045, CHAIR.backHeight],
  z: [BACKREST_Z, BACKREST_Z],
};

function createBoard(top: Vector[]): PropPart[] {
  const edge = top.map((corner) => ({ ...corner, y: corner.y - 0.012 }));
  return [
    { polygons: [edge], paint: BOARD_EDGE },
    { polygons: [top], paint: BOARD },
  ];
}

function createLegs(z: number): PropPart {
  return { polygons: WIDTH.map((x) => [0.006, SEAT_Y].map((y) => ({ x, y, z }))), paint: POST };
}

export function createChair(camera: Camera): PropPart[] {
  const isInFront = camera.near.z < 0;
  const backPosts = WIDTH.map((x) => [
    { x, y: SEAT_Y, z: CHAIR.backZ },
    { x, y: CHAIR.backHeight, z: BACKREST_Z },
  ]);
  const rearParts = [
    createLegs(CHAIR.backZ),
    ...createBoard(getVisibleFace(SEAT_REAR, 'y', camera)),
    { polygons: backPosts, paint: POST },
    { polygons: [getVisibleFace(BACKREST, 'z', camera)], paint: BOARD },
  ];
  return [
    ...rearParts.map((part) => ({ ...part, isInFront })),
    createLegs(CHAIR.frontZ),
    ...createBoard(getVisibleFace(SEAT, 'y', camera)),
  ];
}
