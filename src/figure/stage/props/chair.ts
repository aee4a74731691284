import { type Box, getVisibleFace, type PropPart, type Range } from './propPart';
import { CHAIR } from '../../dimensions';
import type { Paint } from '../../drawing/slots';
import type { Camera } from '../camera';

const POST: Paint = { stroke: 'woodShade', strokeWidth: 190 };
const BOARD: Paint = { fill: 'wood', stroke: 'wood', strokeWidth: 190 };
const BOARD_EDGE: Paint = { fill: 'woodShade', stroke: 'woodShade', strokeWidth: 190 };

const WIDTH: Range = [-CHAIR.halfWidth, CHAIR.halfWidth];
const SEAT_Y = CHAIR.seatHeight - 0.008;
const SEAT: Box = { x: WIDTH, y: [SEAT_Y, SEAT_Y], z: [CHAIR.backZ, CHAIR.frontZ] };
const BACKREST_Z = CHAIR.backZ - 0.025;
const BACKREST: Box = {
  x: WIDTH,
  y: [CHAIR.backHeight - 0.045, CHAIR.backHeight],
  z: [BACKREST_Z, BACKREST_Z],
};

export function createChair(camera: Camera): PropPart[] {
  const isInFront = camera.near.z < 0;
  const seat = getVisibleFace(SEAT, 'y', camera);
  const backPosts = WIDTH.map((x) => [
    { x, y: SEAT_Y, z: CHAIR.backZ },
    { x, y: CHAIR.backHeight, z: BACKREST_Z },
  ]);
  return [
    { polygons: backPosts, paint: POST, isInFront },
    { polygons: [getVisibleFace(BACKREST, 'z', camera)], paint: BOARD, isInFront },
    { polygons: seat.map((corner) => [corner, { ...corner, y: 0.006 }]), paint: POST },
    { polygons: [seat.map((corner) => ({ ...corner, y: SEAT_Y - 0.012 }))], paint: BOARD_EDGE },
    { polygons: [seat], paint: BOARD },
  ];
}
