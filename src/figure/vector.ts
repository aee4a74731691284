/** In the room, x is the teacher's left, y is up and z is room front. The unit is body height. */
export type Vector = {
  x: number;
  y: number;
  z: number;
};

export const UP: Vector = { x: 0, y: 1, z: 0 };
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return value < min ? min : value > max ? max : value;
}

export function lerp(from: number, to: number, progress: number): number {
  'worklet';
  return from + (to - from) * progress;
}

export function subtract(a: Vector, b: Vector): Vector {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(a: Vector, factor: number): Vector {
  'worklet';
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

/** Returns `a + b * factor`. */
export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  'worklet';
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

/** Returns `a * aFactor + b * bFactor`. */
export function sumScaled(a: Vector, aFactor: number, b: Vector, bFactor: number): Vector {
  'worklet';
  return {
    x: a.x * aFactor + b.x * bFactor,
    y: a.y * aFactor + b.y * bFactor,
    z: a.z * aFactor + b.z * bFactor,
  };
}

export function lerpVector(from: Vector, to: Vector, progress: number): Vector {
  'worklet';
  return sumScaled(from, 1 - progress, to, progress);
}

export function dot(a: Vector, b: Vector): number {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  'worklet';
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getDistance(a: Vector, b: Vector): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

/** The zero vector stays zero. */
export function normalize(a: Vector): Vector {
  'worklet';
  const length = Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z) || 1;
  return { x: a.x / length, y: a.y / length, z: a.z / length };
}

export function getDirection(from: Vector, to: Vector): Vector {
  'worklet';
  return normalize(subtract(to, from));
}

/** The unit vector nearest to `a` that is perpendicular to the unit vector `axis`. */
export function orthonormalize(a: Vector, axis: Vector): Vector {
  'worklet';
  return normalize(addScaled(a, axis, -dot(a, axis)));
}
