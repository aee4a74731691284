import { describe, expect, test } from 'vitest';

import { rankUsualFoods } from './usualFoods';
import type { MealEntry } from '../records/mealEntry';

const SLOT = { date: '2027-01-08', meal: 'breakfast' } as const;
const NUTRIENTS = { kcal: 0, proteinG: 0, fiberG: 0 };

function buildEntry(foodId: string, date: string, fields: Partial<MealEntry> = {}): MealEntry {
  return { id: 'entry', foodId, date, meal: 'breakfast', servings: 1, ...NUTRIENTS, ...fields };
}

function rankFoodIds(entries: MealEntry[]) {
  return rankUsualFoods(entries, SLOT).map(({ foodId }) => foodId);
}

describe('rankUsualFoods', () => {
  test('ranks a frequent food above one logged once', () => {
    const entries = [
      buildEntry('bagel', '2027-01-07'),
      buildEntry('granola', '2027-01-06'),
      buildEntry('granola', '2027-01-05'),
    ];
    expect(rankFoodIds(entries)).toEqual(['granola', 'bagel']);
  });

  test('ranks a recent food above one that was frequent a month ago', () => {
    const entries = [
      buildEntry('granola', '2026-12-05'),
      buildEntry('granola', '2026-12-06'),
      buildEntry('bagel', '2027-01-07'),
    ];
    expect(rankFoodIds(entries)).toEqual(['bagel', 'granola']);
  });

  test('ignores other meals', () => {
    expect(rankFoodIds([buildEntry('paella', '2027-01-07', { meal: 'dinner' })])).toEqual([]);
  });

  test('returns the servings of the latest entry', () => {
    const entries = [
      buildEntry('eggBoiled', '2027-01-07', { servings: 2 }),
      buildEntry('eggBoiled', '2027-01-02', { servings: 1 }),
    ];
    expect(rankUsualFoods(entries, SLOT)).toEqual([{ foodId: 'eggBoiled', servings: 2 }]);
  });
});
