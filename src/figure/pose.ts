import type { Vector } from './vector';

// A key pose states intent for the left side. Lengths are in body heights and angles in degrees.
// For a hand or foot, x is measured outward from the midline, so one value suits either limb.

export type FootPlacement = {
  /** The ankle's position when the sole is flat. */
  x: number;
  z: number;
  turnOut: number;
  /** Positive raises the toes about the heel; negative raises the heel about the ball. */
  pitch: number;
  /** Clearance above the floor. */
  lift: number;
};

export type Stance = {
  left: FootPlacement;
  right: FootPlacement;
  /** How far the pelvis is below its straight-legged or seated height. */
  sink: number;
  isSeated?: boolean;
};

export type HandShape = 'open' | 'flat' | 'spread' | 'cupped' | 'fist' | 'hook' | 'point';

export type HandTarget = {
  /**
   * What carries the hand. For `chest` and `pelvis`, `position` is measured as if standing tall.
   * For `thigh`, `position.z` is the fraction from hip to knee and x and y are offsets from its top.
   */
  anchor: 'chest' | 'pelvis' | 'thigh' | 'room';
  /** The center of the palm. */
  position: Vector;
  palm: Vector;
  /** Defaults to the direction that bends the wrist least. */
  fingers?: Vector;
  /** Where the elbow points. Defaults to down and a little outward. */
  elbow?: Vector;
  shape?: HandShape;
};

export type Gaze = {
  /** From room front; positive is left. */
  turn?: number;
  /** Positive is down. */
  nod?: number;
  /** Positive brings the left ear toward the shoulder. */
  tilt?: number;
  /** How far the chin is drawn back. */
  retraction?: number;
};

export type Pose = {
  stance: Stance;
  leftFoot?: Partial<FootPlacement>;
  rightFoot?: Partial<FootPlacement>;
  sink?: number;
  /** Percent on each foot or sitting bone. Defaults to even. */
  weight?: readonly [left: number, right: number];
  pelvisForward?: number;
  /** The chest's turn from room front; positive is left. */
  waist?: number;
  /** Defaults to two thirds of `waist` when standing and to 0 when seated. */
  pelvisTurn?: number;
  /** Tips a straight back forward from the hips. */
  hinge?: number;
  /** Tips the whole body forward from the ankles. */
  lean?: number;
  /** Positive curves the spine to the left. */
  sideBend?: number;
  /** Positive lifts the chest; negative rounds the back. */
  arch?: number;
  shoulderLift?: number;
  shoulderForward?: number;
  leftHand: HandTarget;
  /** Defaults to the reflection of `leftHand`. */
  rightHand?: HandTarget;
  /** Defaults to room front. */
  gaze?: Gaze | 'leftHand' | 'rightHand';
};

export type Prop =
  | { kind: 'chair' }
  /** `z` is positive for a wall ahead and negative for a wall behind. */
  | { kind: 'wall'; z: number }
  /** A counter on the `left` stays there on both sides, so the hands do not swap. */
  | { kind: 'counter'; placement: 'front' | 'left' };

/**
 * `corner` is `front` with a side view that suits a step to the corner.
 * `seatedFront` is turned just enough to show the thighs and the seat.
 * `nearFront` shows both a forward reach and a sideways one.
 * At `pastProfile` and `back`, a wall or counter that she faces is beyond her and hides nothing.
 */
export type ViewAngle =
  | 'front'
  | 'corner'
  | 'seatedFront'
  | 'nearFront'
  | 'threeQuarter'
  | 'side'
  | 'profile'
  | 'pastProfile'
  | 'back';
export type Framing = 'wholeBody' | 'upperBody' | 'lowerBody';
export type CirclingJoint = 'toes' | 'heel' | 'hips' | 'shoulders';
/** The body part whose path is drawn ahead of it. */
export type TrailSource = 'hands' | CirclingJoint;

export type Choreography = {
  poses: readonly Pose[];
  neutralPose: Pose;
  prop?: Prop;
  /** The angle of the `facing` view. */
  bestAngle: ViewAngle;
  framing: Framing;
  trail: TrailSource;
};
