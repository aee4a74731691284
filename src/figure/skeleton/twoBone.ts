import {
  addScaled,
  clamp,
  getDirection,
  getDistance,
  orthonormalize,
  type Vector,
} from '../vector';

const MIN_REACH = 0.06;

export type TwoBoneSolution = {
  joint: Vector;
  end: Vector;
  /** Unit vector from the root-to-end line toward the joint. */
  bendDirection: Vector;
};

/** Two-bone inverse kinematics. The joint bends toward `pole`; an unreachable target is clamped. */
export function solveTwoBone(
  root: Vector,
  target: Vector,
  pole: Vector,
  upperLength: number,
  lowerLength: number,
): TwoBoneSolution {
  'worklet';
  const axis = getDirection(root, target);
  const reach = clamp(getDistance(root, target), MIN_REACH, upperLength + lowerLength);
  const upperSquared = upperLength * upperLength;
  const alongAxis = (upperSquared - lowerLength * lowerLength + reach * reach) / (2 * reach);
  const offAxis = Math.sqrt(Math.max(0, upperSquared - alongAxis * alongAxis));
  const bendDirection = orthonormalize(pole, axis);
  return {
    joint: addScaled(addScaled(root, axis, alongAxis), bendDirection, offAxis),
    end: addScaled(root, axis, reach),
    bendDirection,
  };
}
