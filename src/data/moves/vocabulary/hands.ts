import { CHAIR, COUNTER } from '@/figure/dimensions';
import type { HandShape, HandTarget } from '@/figure/pose';
import type { Vector } from '@/figure/vector';

const HEIGHTS = {
  thigh: 0.46,
  hip: 0.52,
  belly: 0.585,
  ribs: 0.65,
  chest: 0.72,
  shoulder: 0.8,
  face: 0.87,
  brow: 0.96,
  overhead: 1.12,
};

/** x is outward from the midline and z is ahead of the shoulder line. */
const LOCATIONS = {
  near: { x: 0.1, z: 0.16 },
  mid: { x: 0.1, z: 0.24 },
  far: { x: 0.1, z: 0.33 },
  nearCenter: { x: 0.01, z: 0.16 },
  midCenter: { x: 0.01, z: 0.23 },
  farCenter: { x: 0.01, z: 0.3 },
  nearAcross: { x: -0.07, z: 0.16 },
  midAcross: { x: -0.07, z: 0.22 },
  side: { x: 0.18, z: 0.06 },
  diagonal: { x: 0.29, z: 0.23 },
  wide: { x: 0.41, z: 0.11 },
};

/** `inward` is toward the midline and `outward` away from it, for either hand. */
const DIRECTIONS = {
  up: { x: 0, y: 1, z: 0 },
  down: { x: 0, y: -1, z: 0 },
  front: { x: 0, y: 0, z: 1 },
  back: { x: 0, y: 0, z: -1 },
  inward: { x: -1, y: 0, z: 0 },
  outward: { x: 1, y: 0, z: 0 },
};

const PALM_THICKNESS = 0.01;

type DirectionName = keyof typeof DIRECTIONS;

/** A list is summed: `['up', 'up', 'back']` is up, tilted a little toward the body. */
type Direction = DirectionName | readonly DirectionName[];

type HandOptions = {
  fingers?: Direction;
  elbow?: Direction;
  shape?: HandShape;
  /** Added to the named position. */
  offset?: Partial<Vector>;
};

function convertToVector(direction: Direction): Vector {
  if (typeof direction === 'string') return DIRECTIONS[direction];
  return direction
    .map(convertToVector)
    .reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z }));
}

/** A hand at exact coordinates. See `HandTarget` for the meaning of `position` under each anchor. */
export function anchorHand(
  anchor: HandTarget['anchor'],
  position: Vector,
  palm: Direction,
  { fingers, elbow, shape, offset }: HandOptions = {},
): HandTarget {
  const { x = 0, y = 0, z = 0 } = offset ?? {};
  return {
    anchor,
    position: { x: position.x + x, y: position.y + y, z: position.z + z },
    palm: convertToVector(palm),
    fingers: fingers && convertToVector(fingers),
    elbow: elbow && convertToVector(elbow),
    shape,
  };
}

/** A hand carried with the chest. A position out of reach is shortened to keep the elbow soft. */
export function placeHand(
  height: keyof typeof HEIGHTS,
  location: keyof typeof LOCATIONS,
  palm: Direction,
  options?: HandOptions,
): HandTarget {
  return anchorHand('chest', { ...LOCATIONS[location], y: HEIGHTS[height] }, palm, options);
}

/** A palm resting on its own thigh, `fraction` of the way from hip to knee. */
export function placeHandOnThigh(fraction: number): HandTarget {
  return anchorHand('thigh', { x: 0.008, y: PALM_THICKNESS, z: fraction }, 'down', {
    fingers: ['front', 'front', 'front', 'inward'],
    elbow: ['back', 'back', 'outward'],
  });
}

/** A palm on a wall that is `wallZ` ahead, at `height` above the floor. */
export function placeHandOnWall(wallZ: number, height: number): HandTarget {
  const position = { x: 0.14, y: height, z: wallZ - PALM_THICKNESS };
  return anchorHand('room', position, 'front', { fingers: 'up', shape: 'flat' });
}

/** Only the fingertips touch a wall that is `wallZ` ahead. */
export function placeFingertipsOnWall(wallZ: number, height: number): HandTarget {
  const position = { x: 0.14, y: height, z: wallZ - 0.05 };
  return anchorHand('room', position, ['front', 'down'], { fingers: ['front', 'up'] });
}

/** Lets the fingers slope toward the floor, which eases the bend of a low wrist. */
const SOFTLY_DOWN: Direction = ['down', 'down', 'down', 'back'];

export const HANG = anchorHand('chest', { x: 0.145, y: 0.43, z: 0.03 }, [
  'inward',
  'inward',
  'back',
]);
export const FLOAT = placeHand('hip', 'side', SOFTLY_DOWN, {
  offset: { x: 0.04, z: 0.04 },
  fingers: ['front', 'outward'],
});
export const BESIDE_HIP = placeHand('hip', 'side', SOFTLY_DOWN, {
  offset: { x: 0.025, y: 0.01, z: 0.04 },
  fingers: ['front', 'front', 'outward'],
});
export const BALL_TOP = placeHand('chest', 'nearCenter', 'down', { offset: { y: 0.025 } });
export const BALL_BOTTOM = placeHand('belly', 'nearCenter', 'up', { offset: { z: -0.02 } });
/** On the way to `BALL_TOP` and `BALL_BOTTOM`, so that the hands keep moving as the weight shifts. */
export const WIDE_BALL_TOP = placeHand('chest', 'near', 'down', {
  offset: { x: -0.04, y: 0.04, z: 0.03 },
});
export const WIDE_BALL_BOTTOM = placeHand('belly', 'near', 'up', {
  offset: { x: -0.05, y: -0.015 },
});
export const BESIDE_EAR = anchorHand(
  'chest',
  { x: 0.19, y: 0.88, z: 0.07 },
  ['front', 'inward', 'down'],
  { elbow: ['down', 'down', 'outward'] },
);
export const AT_WAIST = anchorHand('chest', { x: 0.115, y: 0.61, z: 0.09 }, 'up', {
  elbow: ['back', 'back', 'outward'],
});
export const ON_HIP = anchorHand(
  'pelvis',
  { x: 0.092, y: 0.59, z: 0.032 },
  ['inward', 'inward', 'down'],
  { fingers: ['front', 'down'], elbow: ['outward', 'outward', 'outward', 'back'] },
);
export const LAP = placeHandOnThigh(0.62);
export const SEAT_EDGE = anchorHand(
  'room',
  { x: CHAIR.halfWidth + 0.02, y: CHAIR.seatHeight + 0.005, z: 0.02 },
  'inward',
  { shape: 'cupped' },
);

/** For the left hand, with a counter whose `placement` is `left`. */
export const ON_SIDE_COUNTER = anchorHand(
  'room',
  { x: COUNTER.distance + 0.04, y: COUNTER.height + PALM_THICKNESS, z: 0.12 },
  'down',
  { shape: 'flat' },
);

/** With a counter whose `placement` is `front`. */
export const ON_FRONT_COUNTER = anchorHand(
  'room',
  { x: 0.15, y: COUNTER.height + PALM_THICKNESS, z: COUNTER.distance + 0.025 },
  'down',
  { shape: 'flat' },
);
