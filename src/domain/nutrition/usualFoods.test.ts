import { describe, expect, it } from 'vitest';

import { rankUsualFoods } from './usualFoods';

const SLOT = { date: '2027-01-08', meal: 'breakfast' };

function createEntry(foodId, date, overrides = {}) {
  return { foodId, date, meal: 'breakfast', servings: 1, ...overrides };
}

function rankFoodIds(entries) {
  return rankUsualFoods(entries, SLOT).map(({ foodId }) => foodId);
}

describe('rankUsualFoods', () => {
  it('ranks a frequent food above one logged once', () => {
    const entries = [
      createEntry('bagel', '2027-01-07'),
      createEntry('granola', '2027-01-06'),
      createEntry('granola', '2027-01-05'),
    ];
    expect(rankFoodIds(entries)).toEqual(['granola', 'bagel']);
  });

  it('ranks a recent food above one that was frequent a month ago', () => {
    const entries = [
      createEntry('granola', '2026-12-05'),
      createEntry('granola', '2026-12-06'),
      createEntry('bagel', '2027-01-07'),
    ];
    expect(rankFoodIds(entries)).toEqual(['bagel', 'granola']);
  });

  it('ignores other meals', () => {
    expect(rankFoodIds([createEntry('paella', '2027-01-07', { meal: 'dinner' })])).toEqual([]);
  });

  it('returns the servings of the latest entry', () => {
    const entries = [
      createEntry('eggBoiled', '2027-01-07', { servings: 2 }),
      createEntry('eggBoiled', '2027-01-02', { servings: 1 }),
    ];
    expect(rankUsualFoods(entries, SLOT)).toEqual([{ foodId: 'eggBoiled', servings: 2 }]);
  });
});
