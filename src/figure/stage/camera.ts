import type { TeacherView } from '@/domain/records/profile';

import type { Choreography, ViewAngle } from '../pose';
import type { Transform } from '../transform';
import { lerp, RADIANS_PER_DEGREE, scale, sumScaled, UP, type Vector } from '../vector';

/** Picture units per body height: large enough for integer coordinates to move smoothly. */
export const PICTURE_SCALE = 10_000;

/** Degrees above the horizon. */
const FRONT_TILT = 10;
/** Higher, so that the forward part of a diagonal step shows. */
const CORNER_TILT = 16;
const PROFILE_TILT = 6;
const EYE_LEVEL_TILT = 1;

/** The camera's `near.z` below which the trunk covers the space in which the hands move. */
const BACK_TURNED_THRESHOLD = -0.3;

/** Degrees by which the teacher is turned toward the left of the screen. */
const VIEW_YAWS: Record<ViewAngle, Record<TeacherView, number>> = {
  front: { facing: 0, side: 72, behind: 0 },
  corner: { facing: 0, side: 32, behind: 0 },
  seatedFront: { facing: 17, side: 72, behind: 0 },
  nearFront: { facing: 28, side: 84, behind: 24 },
  threeQuarter: { facing: 42, side: 84, behind: 30 },
  side: { facing: 67, side: 88, behind: 56 },
  profile: { facing: 83, side: 89, behind: 60 },
  pastProfile: { facing: 97, side: 91, behind: 56 },
  back: { facing: 0, side: 97, behind: 20 },
};

/** The picture's axes in room coordinates. */
type Projection = {
  right: Vector;
  down: Vector;
  /** Unit vector toward the viewer. */
  near: Vector;
};

export type Camera = Projection & {
  /** For the head, which appears bowed when it is seen from above. */
  eyeLevel: Projection;
};

/** `yaw` and `tilt` are in degrees. */
function createProjection(yaw: number, tilt: number, isFromBehind: boolean): Projection {
  const sinYaw = Math.sin(yaw * RADIANS_PER_DEGREE);
  const cosYaw = Math.cos(yaw * RADIANS_PER_DEGREE);
  const sinTilt = Math.sin(tilt * RADIANS_PER_DEGREE);
  const cosTilt = Math.cos(tilt * RADIANS_PER_DEGREE);
  const level = scale({ x: -sinYaw, y: 0, z: cosYaw }, isFromBehind ? -1 : 1);
  return {
    right: scale({ x: -cosYaw, y: 0, z: -sinYaw }, PICTURE_SCALE),
    down: scale(sumScaled(level, sinTilt, UP, -cosTilt), PICTURE_SCALE),
    near: sumScaled(level, cosTilt, UP, sinTilt),
  };
}

/** The teacher's left is the screen's left both from behind and facing, where she is a reflection. */
export function createCamera(view: TeacherView, { bestAngle, prop }: Choreography): Camera {
  const isFromBehind = view === 'behind' || (view === 'facing' && bestAngle === 'back');
  // Turning the other way puts a counter on her left beyond her.
  const turnsRight = isFromBehind && prop?.kind === 'counter' && prop.placement === 'left';
  const yaw = VIEW_YAWS[bestAngle][view] * (turnsRight ? -1 : 1);
  const frontTilt = bestAngle === 'corner' ? CORNER_TILT : FRONT_TILT;
  // A lower camera keeps a lifted near foot clear of the far one.
  const tilt = lerp(frontTilt, PROFILE_TILT, Math.abs(yaw) / 90);
  return {
    ...createProjection(yaw, tilt, isFromBehind),
    eyeLevel: createProjection(yaw, EYE_LEVEL_TILT, isFromBehind),
  };
}

export function isViewedFromBehind(camera: Camera): boolean {
  'worklet';
  return camera.near.z < BACK_TURNED_THRESHOLD;
}

/** Orthographic. The result's x and y are in picture units; z is nearness in body heights. */
export function projectVector({ right, down, near }: Projection, { x, y, z }: Vector): Vector {
  'worklet';
  return {
    x: x * right.x + z * right.z,
    y: x * down.x + y * down.y + z * down.z,
    z: x * near.x + y * near.y + z * near.z,
  };
}

/** A transform that maps local coordinates directly into the picture. */
export function projectTransform(projection: Projection, transform: Transform): Transform {
  'worklet';
  return {
    origin: projectVector(projection, transform.origin),
    left: projectVector(projection, transform.left),
    up: projectVector(projection, transform.up),
    forward: projectVector(projection, transform.forward),
  };
}
