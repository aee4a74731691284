import type { NumberRange } from '@/domain/records/fields';

export type Point = { x: number; y: number };

type PlotArea = { width: number; height: number; inset: number };

/** The smallest range that contains `values` and whose ends and midpoint are distinct integers. */
export function getAxisRange(values: readonly number[]): NumberRange {
  const min = Math.floor(Math.min(...values));
  const halfSpan = Math.max(Math.ceil((Math.max(...values) - min) / 2), 1);
  return { min, max: min + 2 * halfSpan };
}

/** Converts `points`, of which at least two differ in `x`, to pixel coordinates. */
export function projectPoints(
  points: readonly Point[],
  yRange: NumberRange,
  { width, height, inset }: PlotArea,
): Point[] {
  const xValues = points.map(({ x }) => x);
  const xRange = { min: Math.min(...xValues), max: Math.max(...xValues) };

  function scaleValue(value: number, { min, max }: NumberRange, length: number): number {
    return inset + ((value - min) / (max - min)) * (length - 2 * inset);
  }

  return points.map(({ x, y }) => ({
    x: scaleValue(x, xRange, width),
    y: height - scaleValue(y, yRange, height),
  }));
}
