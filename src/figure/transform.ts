import { dot, RADIANS_PER_DEGREE, subtract, type Vector } from './vector';

/** The position and orthonormal axes of a body part. Local x, y, z are `left`, `up`, `forward`. */
export type Transform = {
  origin: Vector;
  left: Vector;
  up: Vector;
  forward: Vector;
};

/** In degrees: positive `yaw` turns left, `pitch` tips forward and `roll` tilts left. */
export function createTransform(
  origin: Vector,
  yaw: number,
  pitch: number,
  roll: number,
): Transform {
  'worklet';
  const sinYaw = Math.sin(yaw * RADIANS_PER_DEGREE);
  const cosYaw = Math.cos(yaw * RADIANS_PER_DEGREE);
  const sinPitch = Math.sin(pitch * RADIANS_PER_DEGREE);
  const cosPitch = Math.cos(pitch * RADIANS_PER_DEGREE);
  const sinRoll = Math.sin(roll * RADIANS_PER_DEGREE);
  const cosRoll = Math.cos(roll * RADIANS_PER_DEGREE);
  return {
    origin,
    left: {
      x: cosYaw * cosRoll - sinYaw * sinPitch * sinRoll,
      y: -cosPitch * sinRoll,
      z: -sinYaw * cosRoll - cosYaw * sinPitch * sinRoll,
    },
    up: {
      x: cosYaw * sinRoll + sinYaw * sinPitch * cosRoll,
      y: cosPitch * cosRoll,
      z: -sinYaw * sinRoll + cosYaw * sinPitch * cosRoll,
    },
    forward: { x: sinYaw * cosPitch, y: -sinPitch, z: cosYaw * cosPitch },
  };
}

export function transformPoint(transform: Transform, x: number, y: number, z: number): Vector {
  'worklet';
  const { origin, left, up, forward } = transform;
  return {
    x: origin.x + left.x * x + up.x * y + forward.x * z,
    y: origin.y + left.y * x + up.y * y + forward.y * z,
    z: origin.z + left.z * x + up.z * y + forward.z * z,
  };
}

export function transformDirection({ left, up, forward }: Transform, { x, y, z }: Vector): Vector {
  'worklet';
  return {
    x: left.x * x + up.x * y + forward.x * z,
    y: left.y * x + up.y * y + forward.y * z,
    z: left.z * x + up.z * y + forward.z * z,
  };
}

export function convertToLocalDirection(
  { left, up, forward }: Transform,
  direction: Vector,
): Vector {
  'worklet';
  return { x: dot(direction, left), y: dot(direction, up), z: dot(direction, forward) };
}

export function convertToLocalPoint(transform: Transform, point: Vector): Vector {
  'worklet';
  return convertToLocalDirection(transform, subtract(point, transform.origin));
}
