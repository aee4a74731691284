import { clampToRange, roundToDigits } from '../numbers/arithmetic';
import { type NumberParseResult, parseDecimal } from '../numbers/parseNumber';
import type { NumberRange } from '../records/fields';
import type { UnitSystem } from '../records/profile';
import { WEIGHT_KG_RANGE } from '../records/weightEntry';

export const WEIGHT_FRACTION_DIGITS = 1;

const UNITS_PER_KG: Record<UnitSystem, number> = { metric: 1, imperial: 2.20462 };
const UNIT_SUFFIXES: Record<UnitSystem, RegExp> = { metric: /(kg|кг)\s*$/i, imperial: /lbs?\s*$/i };

/** Returns kilograms or pounds, unrounded. */
export function convertFromKg(weightKg: number, units: UnitSystem): number {
  return weightKg * UNITS_PER_KG[units];
}

/** The valid range in kilograms or pounds, rounded as it is displayed. */
export function getWeightRange(units: UnitSystem): NumberRange {
  return {
    min: roundToDigits(convertFromKg(WEIGHT_KG_RANGE.min, units), WEIGHT_FRACTION_DIGITS),
    max: roundToDigits(convertFromKg(WEIGHT_KG_RANGE.max, units), WEIGHT_FRACTION_DIGITS),
  };
}

/** Parses a weight typed in `units`. The result is in kilograms. */
export function parseWeight(text: string, units: UnitSystem): NumberParseResult {
  const result = parseDecimal(text.replace(UNIT_SUFFIXES[units], ''), getWeightRange(units));
  if (!result.success) return result;
  // A displayed limit, such as 66.1 lb, converts to a value just outside the stored range.
  return {
    success: true,
    value: clampToRange(result.value / UNITS_PER_KG[units], WEIGHT_KG_RANGE),
  };
}
