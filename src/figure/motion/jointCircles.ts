import type { Side } from '@/domain/movement/moveTiming';

import type { CirclingJoint } from '../pose';
import { type Body, NEUTRAL_BREATH_LEVEL, solveBody } from '../skeleton/body';
import type { Rig } from '../skeleton/rig';
import { getDirection, lerpVector, scale, type Vector } from '../vector';

export const POSES_PER_CIRCLE = 4;

/** Wide enough for the trail to clear the body part that it surrounds. */
const CIRCLE_RADII: Record<CirclingJoint, number> = {
  toes: 0.06,
  heel: 0.045,
  hips: 0.18,
  shoulders: 0.042,
};

/** The axes lead from `center` to the circle's points at the first and second key poses. */
export type JointCircle = {
  center: Vector;
  firstAxis: Vector;
  secondAxis: Vector;
};

type JointLocator = (body: Body) => Vector;

function getJointLocators(joint: CirclingJoint, side: Side): JointLocator[] {
  switch (joint) {
    case 'toes':
      return [(body): Vector => body[`${side}Leg`].foot.toe];
    case 'heel':
      return [(body): Vector => body[`${side}Leg`].foot.heel];
    case 'hips':
      return [(body): Vector => body.pelvis.origin];
    case 'shoulders':
      return [(body): Vector => body.leftShoulder, (body): Vector => body.rightShoulder];
  }
}

/** The circles that `joint` follows through `rigs`, which are a quarter turn apart. */
export function createJointCircles(
  joint: CirclingJoint,
  rigs: readonly Rig[],
  side: Side,
): JointCircle[] {
  const [first, second, third, fourth] = rigs.map(({ trunk, feet }) =>
    solveBody(trunk, feet, NEUTRAL_BREATH_LEVEL),
  );
  if (!first || !second || !third || !fourth || rigs.length > POSES_PER_CIRCLE) {
    throw new RangeError(`trail "${joint}" needs ${POSES_PER_CIRCLE} poses, got ${rigs.length}.`);
  }
  return getJointLocators(joint, side).map((locateJoint) => ({
    center: lerpVector(locateJoint(first), locateJoint(third), 0.5),
    firstAxis: scale(getDirection(locateJoint(third), locateJoint(first)), CIRCLE_RADII[joint]),
    secondAxis: scale(getDirection(locateJoint(fourth), locateJoint(second)), CIRCLE_RADII[joint]),
  }));
}
