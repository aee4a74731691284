import { describe, expect, test } from 'vitest';

import { getRemainingNutrients, sumNutrients } from './nutrients';
import { DEFAULT_GOALS } from '../records/goals';

const SOUP = { kcal: 250, proteinG: 12, fiberG: 4 };

describe('sumNutrients', () => {
  test('multiplies each entry by its servings', () => {
    const entries = [
      { ...SOUP, servings: 2 },
      { ...SOUP, servings: 0.5 },
    ];
    expect(sumNutrients(entries)).toEqual({ kcal: 625, proteinG: 30, fiberG: 10 });
  });

  test('removes floating-point error', () => {
    const entries = [0.1, 0.2].map((fiberG) => ({ ...SOUP, fiberG, servings: 1 }));
    expect(sumNutrients(entries).fiberG).toBe(0.3);
  });

  test('rounds the total rather than each entry', () => {
    const entries = Array(10).fill({ ...SOUP, fiberG: 0.046, servings: 1 });
    expect(sumNutrients(entries).fiberG).toBe(0.5);
  });
});

describe('getRemainingNutrients', () => {
  test('subtracts the consumed amounts from the goals', () => {
    const consumed = sumNutrients([{ ...SOUP, servings: 2 }]);
    const expected = { kcal: 1300, proteinG: 36, fiberG: 17 };
    expect(getRemainingNutrients(DEFAULT_GOALS, consumed)).toEqual(expected);
  });

  test('is negative for an exceeded goal', () => {
    const consumed = { kcal: 2000, proteinG: 60.1, fiberG: 25 };
    const expected = { kcal: -200, proteinG: -0.1, fiberG: 0 };
    expect(getRemainingNutrients(DEFAULT_GOALS, consumed)).toEqual(expected);
  });
});
