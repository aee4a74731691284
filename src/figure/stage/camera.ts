import type { TeacherView } from '@/domain/records/profile';

import type { Choreography, ViewAngle } from '../pose';
import type { Transform } from '../transform';
import { RADIANS_PER_DEGREE, scale, sumScaled, type Vector } from '../vector';

/** Picture units per body height: large enough for integer coordinates to move smoothly. */
export const PICTURE_SCALE = 10_000;

const TILT = 9 * RADIANS_PER_DEGREE;
const UP: Vector = { x: 0, y: 1, z: 0 };

/** Degrees by which the teacher is turned toward the left of the screen. */
const VIEW_YAWS: Record<TeacherView, Record<ViewAngle, number>> = {
  facing: { front: 0, threeQuarter: 42, side: 67, profile: 78 },
  side: { front: 84, threeQuarter: 84, side: 86, profile: 88 },
  behind: { front: 0, threeQuarter: 30, side: 56, profile: 56 },
};

/** Seen from straight ahead, seated thighs vanish and the teacher appears to stand. */
const MIN_SEATED_YAW = 13;

/** The picture's axes in room coordinates. */
export interface Camera {
  right: Vector;
  down: Vector;
  /** Unit vector toward the viewer. */
  near: Vector;
}

/** The teacher's left is the screen's left both from behind and facing, where she is a reflection. */
export function createCamera(view: TeacherView, { bestAngle, prop }: Choreography): Camera {
  const minYaw = prop?.kind === 'chair' ? MIN_SEATED_YAW : 0;
  const yaw = -Math.max(minYaw, VIEW_YAWS[view][bestAngle]) * RADIANS_PER_DEGREE;
  const level = scale({ x: Math.sin(yaw), y: 0, z: Math.cos(yaw) }, view === 'behind' ? -1 : 1);
  return {
    right: scale({ x: -Math.cos(yaw), y: 0, z: Math.sin(yaw) }, PICTURE_SCALE),
    down: scale(sumScaled(level, Math.sin(TILT), UP, -Math.cos(TILT)), PICTURE_SCALE),
    near: sumScaled(level, Math.cos(TILT), UP, Math.sin(TILT)),
  };
}

/** Orthographic. The result's x and y are in picture units; z is nearness in body heights. */
export function project({ right, down, near }: Camera, { x, y, z }: Vector): Vector {
  'worklet';
  return {
    x: x * right.x + z * right.z,
    y: x * down.x + y * down.y + z * down.z,
    z: x * near.x + y * near.y + z * near.z,
  };
}

/** A transform that maps local coordinates directly into the picture. */
export function projectTransform(camera: Camera, transform: Transform): Transform {
  'worklet';
  return {
    origin: project(camera, transform.origin),
    left: project(camera, transform.left),
    up: project(camera, transform.up),
    forward: project(camera, transform.forward),
  };
}
