import type { Portion } from './food';
import { roundToDigits } from '../numbers/arithmetic';
import type { Nutrients } from '../records/customFood';

export type Nutrient = keyof Nutrients;

const DISPLAY_FRACTION_DIGITS: Record<Nutrient, number> = { kcal: 0, proteinG: 1, fiberG: 1 };

/** Rounds each computed amount as it is displayed, so that figures on one screen add up. */
function computeNutrients(computeAmount: (nutrient: Nutrient) => number): Nutrients {
  function computeRoundedAmount(nutrient: Nutrient): number {
    return roundToDigits(computeAmount(nutrient), DISPLAY_FRACTION_DIGITS[nutrient]);
  }

  return {
    kcal: computeRoundedAmount('kcal'),
    proteinG: computeRoundedAmount('proteinG'),
    fiberG: computeRoundedAmount('fiberG'),
  };
}

/** Sums per-serving nutrients times `servings`. */
export function sumNutrients(entries: readonly (Nutrients & { servings: number })[]): Nutrients {
  return computeNutrients((nutrient) =>
    entries.reduce((total, entry) => total + entry[nutrient] * entry.servings, 0),
  );
}

export function sumPortions(portions: readonly Portion[]): Nutrients {
  return sumNutrients(portions.map(({ food, servings }) => ({ ...food, servings })));
}

/** An amount is negative when `consumed` exceeds its goal. */
export function getRemainingNutrients(goals: Nutrients, consumed: Nutrients): Nutrients {
  return computeNutrients((nutrient) => goals[nutrient] - consumed[nutrient]);
}
