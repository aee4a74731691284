import { CM_PER_METER } from './heightUnits';
import { roundToDigits } from '../numbers/arithmetic';

export const BMI_FRACTION_DIGITS = 1;

export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundToDigits(weightKg / (heightCm / CM_PER_METER) ** 2, BMI_FRACTION_DIGITS);
}
