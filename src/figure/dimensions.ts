/** All lengths are fractions of body height. */
export const BODY = {
  ankleHeight: 0.04,
  shin: 0.245,
  thigh: 0.245,
  thighRadius: 0.052,
  kneeRadius: 0.039,
  hipHeight: 0.53,
  hipHalfWidth: 0.046,
  spineSegment: 0.09,
  trunkHalfWidth: 0.08,
  trunkHalfDepth: 0.06,
  shoulderHeight: 0.8,
  shoulderHalfWidth: 0.09,
  upperArm: 0.18,
  forearm: 0.145,
  wristToPalm: 0.035,
  ankleToHeel: 0.03,
  ankleToBall: 0.075,
  ballToToe: 0.035,
} as const;

/** The seated hip joints are above the room's origin. */
export const CHAIR = {
  seatHeight: 0.262,
  hipHeight: 0.31,
  halfWidth: 0.13,
  frontZ: 0.1,
  backZ: -0.15,
  backHeight: 0.5,
} as const;

export const COUNTER = { height: 0.55, distance: 0.19, depth: 0.26 } as const;
