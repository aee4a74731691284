import type { NumberRange } from '../records/fields';

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(Math.max(value, min), max);
}

/** Removes the error by which, for example, `70.4 - 70.1` exceeds 0.3. */
export function removeFloatingPointError(value: number): number {
  return roundToDigits(value, 9);
}
