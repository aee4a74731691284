import { removeFloatingPointError, roundToDigits } from '../numbers/arithmetic';
import { parseDecimal, parseInteger } from '../numbers/parseNumber';
import type { NumberRange } from '../records/fields';
import { HEIGHT_CM_RANGE } from '../records/profile';

export const HEIGHT_FRACTION_DIGITS = 1;
export const CM_PER_METER = 100;

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

const UNIT_SUFFIXES = {
  metric: /(c?m|с?м)\s*$/i,
  feet: /(ft|['’])\s*$/i,
  inches: /(in|["”])\s*$/i,
};

const NON_NEGATIVE_RANGE: NumberRange = { min: 0, max: Infinity };
const HEIGHT_METER_RANGE: NumberRange = {
  min: HEIGHT_CM_RANGE.min / CM_PER_METER,
  max: HEIGHT_CM_RANGE.max / CM_PER_METER,
};

type FeetAndInches = { feet: number; inches: number };

/** Rounds before splitting, so `inches` is always below 12. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = roundToDigits(heightCm / CM_PER_INCH, HEIGHT_FRACTION_DIGITS);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDigits(totalInches % INCHES_PER_FOOT, HEIGHT_FRACTION_DIGITS),
  };
}

/** Returns centimeters, or null when `text` is invalid. `1,70` is read as meters. */
export function parseMetricHeight(text: string): number | null {
  const numberText = text.replace(UNIT_SUFFIXES.metric, '');
  const centimeters = parseDecimal(numberText, HEIGHT_CM_RANGE);
  if (centimeters.success) return centimeters.value;
  const meters = parseDecimal(numberText, HEIGHT_METER_RANGE);
  return meters.success ? roundToDigits(meters.value * CM_PER_METER, HEIGHT_FRACTION_DIGITS) : null;
}

/**
 * Returns centimeters, or null when the height is invalid. A blank field is 0, and without feet
 * `inchesText` may hold the whole height.
 */
export function parseImperialHeight(feetText: string, inchesText: string): number | null {
  const feet = parseInteger(
    feetText.replace(UNIT_SUFFIXES.feet, '').trim() || '0',
    NON_NEGATIVE_RANGE,
  );
  const inches = parseDecimal(
    inchesText.replace(UNIT_SUFFIXES.inches, '').trim() || '0',
    NON_NEGATIVE_RANGE,
  );
  if (!feet.success || !inches.success) return null;
  if (feet.value > 0 && inches.value >= INCHES_PER_FOOT) return null;

  const totalInches = feet.value * INCHES_PER_FOOT + inches.value;
  const heightCm = removeFloatingPointError(totalInches * CM_PER_INCH);
  return heightCm >= HEIGHT_CM_RANGE.min && heightCm <= HEIGHT_CM_RANGE.max ? heightCm : null;
}
