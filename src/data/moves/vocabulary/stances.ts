import { BODY } from '@/figure/dimensions';
import type { FootPlacement, Stance } from '@/figure/pose';
import { solveFoot } from '@/figure/skeleton/leg';
import { RADIANS_PER_DEGREE, subtract, type Vector } from '@/figure/vector';

// Values for a pose's `sink`.
export const UPRIGHT = 0.002;
export const SOFT = 0.012;
export const SUNK = 0.028;

// Values for a pose's `leftFoot` or `rightFoot`.
export const BALL_ONLY = { pitch: -22 };
export const HEEL_ONLY = { pitch: 22 };
export const SOLE_FLAT = { pitch: 0 };

/** With this `lift` at both ends of a transition, a foot slides along the floor instead of stepping. */
export const SLIDE_LIFT = 0.001;

/** A flat foot whose ankle is `x` outward from the midline and `z` ahead. */
export function placeFoot(x: number, z: number, turnOut = 0): FootPlacement {
  return { x, z, turnOut, pitch: 0, lift: 0 };
}

/** Turns `foot` to `turnOut` degrees about the point `pivotOffset` ahead of its ankle. */
function pivotFoot(foot: FootPlacement, turnOut: number, pivotOffset: number): FootPlacement {
  const from = foot.turnOut * RADIANS_PER_DEGREE;
  const to = turnOut * RADIANS_PER_DEGREE;
  return {
    ...foot,
    x: foot.x - pivotOffset * (Math.sin(to) - Math.sin(from)),
    z: foot.z - pivotOffset * (Math.cos(to) - Math.cos(from)),
    turnOut,
  };
}

export function pivotOnHeel(foot: FootPlacement, turnOut: number): FootPlacement {
  return pivotFoot(foot, turnOut, -BODY.ankleToHeel);
}

export function pivotOnBall(foot: FootPlacement, turnOut: number): FootPlacement {
  return pivotFoot(foot, turnOut, BODY.ankleToBall);
}

/** A foot in the air, turned about an ankle that stays at `ankle`. */
export function suspendFoot(ankle: Vector, pitch: number, turnOut: number): FootPlacement {
  const offset = solveFoot({ ...placeFoot(0, 0, turnOut), pitch }, 1).ankle;
  const { x, y, z } = subtract(ankle, offset);
  return { x, z, turnOut, pitch, lift: y };
}

export function createEvenStance(foot: FootPlacement, sink: number): Stance {
  return { left: foot, right: foot, sink };
}

export const NARROW = createEvenStance(placeFoot(0.04, 0), UPRIGHT);
export const EASY = createEvenStance(placeFoot(0.06, 0, 5), UPRIGHT);
export const PARALLEL = createEvenStance(placeFoot(0.085, 0, 5), UPRIGHT);
export const HORSE = createEvenStance(placeFoot(0.125, 0, 12), SUNK);

/** Both feet are turned out, so either can become the rear foot without pivoting. */
export const HOME = createEvenStance(placeFoot(0.045, 0, 25), SUNK);

// In these stances the right foot stays where it is in HOME.
export const T_STEP: Stance = { ...HOME, left: { ...HOME.left, ...BALL_ONLY } };
export const BOW: Stance = { ...HOME, left: placeFoot(0.095, 0.23) };
export const HEEL: Stance = { ...BOW, left: { ...BOW.left, ...HEEL_ONLY } };
export const HEEL_EMPTY: Stance = { ...HOME, left: { ...placeFoot(0.045, 0.21), ...HEEL_ONLY } };
export const BACK: Stance = { ...HOME, left: placeFoot(0.075, -0.21, 30) };

// A step to the corner is seen from the side at the `corner` angle, on both sides alike.
// In these stances the right foot stays where it is in READY.
export const READY = createEvenStance(placeFoot(0.05, 0, 8), SUNK);
export const READY_T_STEP: Stance = { ...READY, left: { ...READY.left, ...BALL_ONLY } };
export const CORNER_BOW: Stance = { ...READY, left: placeFoot(0.192, 0.105, 50) };
export const CORNER_HEEL: Stance = { ...READY, left: { ...CORNER_BOW.left, ...HEEL_ONLY } };
export const TOE_EMPTY: Stance = { ...READY, left: { ...placeFoot(0.135, 0.12, 42), pitch: -30 } };
export const ONE_LEG: Stance = {
  ...READY,
  left: { ...placeFoot(0.11, 0.12, 40), pitch: -25, lift: 0.11 },
  sink: SOFT,
};

export const SEATED: Stance = {
  ...createEvenStance(placeFoot(0.066, 0.245, 4), 0),
  isSeated: true,
};
