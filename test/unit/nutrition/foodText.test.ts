import { describe, expect, test } from 'vitest';

import { getBundledFood } from '@/data/foodCatalog';
import type { Food } from '@/domain/nutrition/food';
import { formatPortion, getEntryText, getFoodText } from '@/features/nutrition/model/foodText';

import { loadTranslator } from '../../stand-ins/localeFiles';
import { buildCustomFood, buildMealEntry } from '../../stand-ins/records';

const t = loadTranslator('en');

function formatFoodPortion(food: Food, servings: number) {
  return formatPortion(getFoodText(food, t), food, servings, t).replaceAll('\u00A0', ' ');
}

describe('formatPortion', () => {
  test('scales the grams and calories of a bundled food', () => {
    expect(formatFoodPortion(getBundledFood('banana'), 2)).toBe('2 × 1 medium · 236 g · 210 kcal');
  });

  test('uses a default label for a custom food without one', () => {
    const food = buildCustomFood({ servingLabel: '', kcal: 250 });
    expect(formatFoodPortion(food, 1)).toBe('1 serving · 250 kcal');
  });

  test('does not interpolate a typed serving label', () => {
    const servingLabel = '{{servings, number}} $t(common.save) $&';
    const food = buildCustomFood({ servingLabel, kcal: 250 });
    expect(formatFoodPortion(food, 2)).toBe(`2 × ${servingLabel} · 500 kcal`);
  });
});

describe('getEntryText for an entry without a name snapshot', () => {
  const food = buildCustomFood();
  const entry = buildMealEntry({ foodId: food.id });

  test('uses the name of its custom food', () => {
    expect(getEntryText(entry, food, t).name).toBe(food.name);
  });

  test('uses a generic name when its food was deleted', () => {
    expect(getEntryText(entry, undefined, t).name).toBe('Deleted food');
  });
});
