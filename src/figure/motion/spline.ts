import type { Vector } from '../vector';

const EPSILON = 1e-6;

// Each curve runs from `b` to `c`. The values before and after, `a` and `d`, set its tangents.

export type SplinePosition = {
  /** Cubic Hermite weights of the change in value and of the two tangents. */
  change: number;
  startTangent: number;
  endTangent: number;
  /** The segment's duration divided by the previous and by the next segment's. */
  previousRatio: number;
  nextRatio: number;
};

export function smoothstep(progress: number): number {
  'worklet';
  return progress * progress * (3 - 2 * progress);
}

export function createSplinePosition(
  progress: number,
  previousRatio: number,
  nextRatio: number,
): SplinePosition {
  'worklet';
  const remaining = 1 - progress;
  return {
    change: smoothstep(progress),
    startTangent: progress * remaining * remaining,
    endTangent: -progress * progress * remaining,
    previousRatio,
    nextRatio,
  };
}

/** Monotone cubic: never overshoots `b` or `c`. */
export function blendMonotone(
  a: number,
  b: number,
  c: number,
  d: number,
  splinePosition: SplinePosition,
): number {
  'worklet';
  const slope = c - b;
  if (slope === 0) return b;
  const before = (b - a) * splinePosition.previousRatio;
  const after = (d - c) * splinePosition.nextRatio;
  const start = before * slope > 0 ? (2 * before * slope) / (before + slope) : 0;
  const end = after * slope > 0 ? (2 * after * slope) / (after + slope) : 0;
  return (
    b +
    slope * splinePosition.change +
    start * splinePosition.startTangent +
    end * splinePosition.endTangent
  );
}

/** Catmull-Rom: passes through `b` and `c` without stopping, unless the point is held there. */
export function blendArc(
  a: Vector,
  b: Vector,
  c: Vector,
  d: Vector,
  splinePosition: SplinePosition,
): Vector {
  'worklet';
  if (Math.hypot(c.x - b.x, c.y - b.y, c.z - b.z) < EPSILON) return b;
  const start =
    Math.hypot(b.x - a.x, b.y - a.y, b.z - a.z) < EPSILON ? 0 : splinePosition.startTangent / 2;
  const end =
    Math.hypot(d.x - c.x, d.y - c.y, d.z - c.z) < EPSILON ? 0 : splinePosition.endTangent / 2;
  const before = start * splinePosition.previousRatio;
  const during = splinePosition.change + start + end;
  const after = end * splinePosition.nextRatio;
  return {
    x: b.x + (b.x - a.x) * before + (c.x - b.x) * during + (d.x - c.x) * after,
    y: b.y + (b.y - a.y) * before + (c.y - b.y) * during + (d.y - c.y) * after,
    z: b.z + (b.z - a.z) * before + (c.z - b.z) * during + (d.z - c.z) * after,
  };
}

/** Applies `blendMonotone` to every field of a record of numbers. */
export function blendFields<Key extends string>(
  a: Record<Key, number>,
  b: Record<Key, number>,
  c: Record<Key, number>,
  d: Record<Key, number>,
  splinePosition: SplinePosition,
): Record<Key, number> {
  'worklet';
  const blended = { ...b };
  for (const key in b) {
    if (b[key] !== c[key])
      blended[key] = blendMonotone(a[key], b[key], c[key], d[key], splinePosition);
  }
  return blended;
}
