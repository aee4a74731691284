import { CM_PER_METER } from './heightUnits';
import { removeFloatingPointError, roundToDigits } from '../numbers/arithmetic';

export const BMI_FRACTION_DIGITS = 1;

export function calculateBmi(weightKg: number, heightCm: number): number {
  const bmi = removeFloatingPointError(weightKg / (heightCm / CM_PER_METER) ** 2);
  return roundToDigits(bmi, BMI_FRACTION_DIGITS);
}
