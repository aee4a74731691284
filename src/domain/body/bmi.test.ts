import { expect, test } from 'vitest';

import { calculateBmi } from './bmi';

test.each([
  [70, 170, 24.2],
  [70, 167.64, 24.9],
  [67.2, 160, 26.3],
])('%s kg at %s cm is a BMI of %s', (weightKg, heightCm, expectedBmi) => {
  expect(calculateBmi(weightKg, heightCm)).toBe(expectedBmi);
});
