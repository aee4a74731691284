import { describe, expect, test } from 'vitest';

import { COMMON_FOOD_IDS, findBundledFood } from '@/data/foodCatalog';
import type { CustomFood } from '@/domain/records/customFood';
import { listSuggestionRows } from '@/features/nutrition/model/foodSuggestions';

import { buildCustomFood, buildMealEntry } from '../../stand-ins/records';

const SLOT = { date: '2027-01-08', meal: 'snack' } as const;

function listRowIds(loggedFoodIds: string[], customFoods: CustomFood[] = []) {
  const history = loggedFoodIds.map((foodId) => buildMealEntry({ ...SLOT, foodId }));
  const rows = listSuggestionRows(SLOT, history, customFoods, findBundledFood);
  return rows.map((row) => (typeof row === 'string' ? row : row.food.id));
}

describe('listSuggestionRows', () => {
  test('lists the common foods of a meal without history', () => {
    expect(listRowIds([])).toEqual(['common', ...COMMON_FOOD_IDS.snack]);
  });

  test('lists usual foods, then custom foods, then common foods', () => {
    const rowIds = listRowIds(['pear'], [buildCustomFood({ id: 'seed-bar' })]);
    expect(rowIds.slice(0, 5)).toEqual(['usual', 'pear', 'custom', 'seed-bar', 'common']);
  });

  test('lists a food once when it is both usual and common', () => {
    expect(listRowIds(['apple']).filter((rowId) => rowId === 'apple')).toHaveLength(1);
  });

  test('omits a logged food that was deleted', () => {
    expect(listRowIds(['deleted-food'])).toEqual(listRowIds([]));
  });
});
