import {
  blendFields,
  blendMonotone,
  createSplinePosition,
  smoothstep,
  type SplinePosition,
} from './spline';
import { BODY } from '../dimensions';
import type { FootPlacement } from '../pose';
import type { FeetRig } from '../skeleton/rig';
import { clamp, lerp, RADIANS_PER_DEGREE } from '../vector';

const STEP_CLEARANCE = 0.02;
const CLEARANCE_PER_DISTANCE = 0.25;
/** The duration of a foot's travel, relative to shifting the whole body weight. */
const TRAVEL_DURATION = 0.8;

function isFootMoving(from: FootPlacement, to: FootPlacement): boolean {
  'worklet';
  return from.x !== to.x || from.z !== to.z || from.turnOut !== to.turnOut || from.lift !== to.lift;
}

/** How far the point `offset` ahead of the ankle moves across the floor. */
function getTravelDistance(from: FootPlacement, to: FootPlacement, offset: number): number {
  'worklet';
  const fromYaw = from.turnOut * RADIANS_PER_DEGREE;
  const toYaw = to.turnOut * RADIANS_PER_DEGREE;
  return Math.hypot(
    to.x - from.x + offset * (Math.sin(toYaw) - Math.sin(fromYaw)),
    to.z - from.z + offset * (Math.cos(toYaw) - Math.cos(fromYaw)),
  );
}

/** A foot whose heel or ball stays in position pivots on the floor; any other foot lifts. */
function moveFoot(from: FootPlacement, to: FootPlacement, progress: number): FootPlacement {
  'worklet';
  const eased = smoothstep(progress);
  const distance = Math.min(
    getTravelDistance(from, to, -BODY.ankleToHeel),
    getTravelDistance(from, to, BODY.ankleToBall),
  );
  const fullClearance = Math.min(STEP_CLEARANCE, distance * CLEARANCE_PER_DISTANCE);
  const clearance = Math.max(0, fullClearance - (from.lift + to.lift) / 2);
  return {
    x: lerp(from.x, to.x, eased),
    z: lerp(from.z, to.z, eased),
    turnOut: lerp(from.turnOut, to.turnOut, eased),
    pitch: lerp(from.pitch, to.pitch, eased),
    lift: lerp(from.lift, to.lift, eased) + clearance * Math.sin(Math.PI * eased),
  };
}

/** Blends from `b` to `c`. A standing step has three parts: unload the foot, move it, load it. */
export function blendFeet(
  [a, b, c, d]: readonly [FeetRig, FeetRig, FeetRig, FeetRig],
  progress: number,
  splinePosition: SplinePosition,
  isSeated: boolean,
): FeetRig {
  'worklet';
  const feet = {
    left: blendFields(a.left, b.left, c.left, d.left, splinePosition),
    right: blendFields(a.right, b.right, c.right, d.right, splinePosition),
    leftWeight: blendMonotone(
      a.leftWeight,
      b.leftWeight,
      c.leftWeight,
      d.leftWeight,
      splinePosition,
    ),
    oneLegged: lerp(b.oneLegged, c.oneLegged, splinePosition.change),
  };
  const side = isFootMoving(b.left, c.left) ? 'left' : 'right';
  const staysInAir = b[side].lift > 0 && c[side].lift > 0;
  if (staysInAir || !isFootMoving(b[side], c[side])) return feet;
  if (isSeated) {
    feet[side] = moveFoot(b[side], c[side], progress);
    return feet;
  }

  const unloaded = side === 'left' ? 0 : 1;
  const unloadDuration = Math.abs(b.leftWeight - unloaded);
  const loadDuration = Math.abs(c.leftWeight - unloaded);
  const totalDuration = unloadDuration + TRAVEL_DURATION + loadDuration;
  const travelTime = progress * totalDuration - unloadDuration;
  feet[side] = moveFoot(b[side], c[side], clamp(travelTime / TRAVEL_DURATION, 0, 1));
  feet.leftWeight = unloaded;

  if (travelTime < 0) {
    const ratio = (splinePosition.previousRatio * unloadDuration) / totalDuration;
    const unloadAt = createSplinePosition(1 + travelTime / unloadDuration, ratio, 0);
    feet.leftWeight = blendMonotone(a.leftWeight, b.leftWeight, unloaded, unloaded, unloadAt);
  } else if (travelTime > TRAVEL_DURATION && loadDuration > 0) {
    const ratio = (splinePosition.nextRatio * loadDuration) / totalDuration;
    const loadAt = createSplinePosition((travelTime - TRAVEL_DURATION) / loadDuration, 0, ratio);
    feet.leftWeight = blendMonotone(unloaded, unloaded, c.leftWeight, d.leftWeight, loadAt);
  }
  return feet;
}
