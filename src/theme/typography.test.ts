import { expect, test } from 'vitest';

import { getTextScale } from './typography';

test.each([
  [false, 1, 1],
  [true, 1, 1.3],
  [false, 1.5, 1.5],
  [false, 0.8, 1],
  [true, 3.57, 2],
])('largeText %s with a system scale of %d gives %d', (largeText, systemScale, expectedScale) => {
  expect(getTextScale(largeText, systemScale)).toBe(expectedScale);
});
