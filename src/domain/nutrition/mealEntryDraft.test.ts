import { describe, expect, test } from 'vitest';

import type { Food } from './food';
import { copyMealEntry, createMealEntryDraft } from './mealEntryDraft';

const NUTRIENTS = { kcal: 250, proteinG: 12, fiberG: 4 };
const SOUP: Food = {
  id: 'soup',
  name: 'Soup',
  servingLabel: '1 mug',
  vegetarian: true,
  custom: true,
  ...NUTRIENTS,
};
const SLOT = { date: '2027-01-07', meal: 'lunch' } as const;
const SOUP_DRAFT = {
  ...SLOT,
  ...NUTRIENTS,
  foodId: 'soup',
  servings: 2,
  foodName: 'Soup',
  servingLabel: '1 mug',
};

describe('createMealEntryDraft', () => {
  test('keeps the per-serving figures, name and serving label of a custom food', () => {
    expect(createMealEntryDraft({ food: SOUP, servings: 2 }, SLOT)).toEqual(SOUP_DRAFT);
  });

  test('keeps no text of a bundled food, so that its name follows the language', () => {
    const food: Food = {
      id: 'paella',
      nameKey: 'foods.paella',
      servingLabel: 'servings.cup',
      grams: 240,
      vegetarian: false,
      custom: false,
      usda: '00000',
      ...NUTRIENTS,
    };
    const expected = { ...SLOT, ...NUTRIENTS, foodId: 'paella', servings: 1 };
    expect(createMealEntryDraft({ food, servings: 1 }, SLOT)).toEqual(expected);
  });
});

describe('copyMealEntry', () => {
  const entry = { ...SOUP_DRAFT, id: 'entry-1' };

  test('uses the current figures of an edited food', () => {
    const copy = copyMealEntry(entry, '2027-01-08', { ...SOUP, kcal: 180 });
    expect(copy).toEqual({ ...SOUP_DRAFT, date: '2027-01-08', kcal: 180 });
  });

  test('uses the snapshot of a deleted food', () => {
    const copy = copyMealEntry(entry, '2027-01-08', undefined);
    expect(copy).toEqual({ ...SOUP_DRAFT, date: '2027-01-08' });
  });
});
