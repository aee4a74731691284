import type { FootPlacement } from '../pose';
import type { Vector } from '../vector';

// A rig is a pose reduced to numbers that can be interpolated. Angles are in degrees.

export type TrunkRig = {
  /** 0 standing, 1 on the chair. */
  seated: number;
  sink: number;
  pelvisForward: number;
  pelvisTurn: number;
  waist: number;
  hinge: number;
  sideBend: number;
  arch: number;
  shoulderLift: number;
  shoulderForward: number;
};

export type FeetRig = {
  left: FootPlacement;
  right: FootPlacement;
  /** The share of weight on the left foot, from 0 to 1. */
  leftWeight: number;
  /** 0 with both feet down or during a step, 1 when balancing on one leg. */
  oneLegged: number;
};

export type HeadRig = {
  /** Relative to the chest. */
  turn: number;
  nod: number;
  tilt: number;
  retraction: number;
};

export type FingerRig = {
  /** 0 straight, 1 closed into a fist. */
  curl: number;
  indexCurl: number;
  /** 1 fanned, 0 parallel, negative pinched together. */
  spread: number;
};

export type WristAngles = {
  /** Positive turns the palm up when the forearm points forward. */
  roll: number;
  /** Positive bends toward the palm. */
  flexion: number;
  /** Positive bends toward the thumb. */
  deviation: number;
};

export type ArmRig = {
  /** From the shoulder to the wrist, in the chest's axes. */
  wristInChest: Vector;
  /** The length of `wristInChest`, blended separately so that a long arm swings in an arc. */
  reach: number;
  wristInRoom: Vector;
  /** 0 follows `wristInChest`, 1 stays at `wristInRoom`. */
  supported: number;
  elbowInChest: Vector;
  wristAngles: WristAngles;
  fingers: FingerRig;
};

export type Rig = {
  trunk: TrunkRig;
  feet: FeetRig;
  head: HeadRig;
  leftArm: ArmRig;
  rightArm: ArmRig;
};

/** Converts a limb's outward x to the room's x: 1 for the left limb, -1 for the right. */
export type SideSign = 1 | -1;
