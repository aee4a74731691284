import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import {
  BUNDLED_FOODS,
  COMMON_FOOD_IDS,
  findBundledFood,
  getBundledFood,
} from '@/data/foodCatalog';
import { NutrientsSchema } from '@/domain/records/customFood';
import { createSearchIndex } from '@/domain/search/searchIndex';
import { getFoodName } from '@/features/nutrition/model/foodText';
import foodNames from '@/localization/locales/en/foods.json';
import servingLabels from '@/localization/locales/en/servings.json';

import { loadTranslator } from '../../stand-ins/localeFiles';

const t = loadTranslator('en');

describe('bundled foods', () => {
  test('has at least 300 foods', () => {
    expect(BUNDLED_FOODS.length).toBeGreaterThanOrEqual(300);
  });

  test.each(['id', 'usda'] as const)('has a unique %s for each food', (field) => {
    expect(new Set(BUNDLED_FOODS.map((food) => food[field])).size).toBe(BUNDLED_FOODS.length);
  });

  test('has only nutrients that a meal entry accepts', () => {
    expect(BUNDLED_FOODS.filter((food) => !v.is(NutrientsSchema, food))).toEqual([]);
  });

  test('has no serving with more nutrients than its weight allows', () => {
    const impossibleFoods = BUNDLED_FOODS.filter(
      ({ kcal, proteinG, fiberG, grams }) => kcal > 9 * grams || proteinG + fiberG > grams,
    );
    expect(impossibleFoods).toEqual([]);
  });

  test.each([
    ['nameKey', 'foods', foodNames],
    ['servingLabel', 'servings', servingLabels],
  ] as const)('uses exactly the English keys as %s', (field, keyPrefix, translations) => {
    const expectedKeys = Object.keys(translations).map((key) => `${keyPrefix}.${key}`);
    expect(new Set(BUNDLED_FOODS.map((food) => food[field]))).toEqual(new Set(expectedKeys));
  });

  test('contains every common food', () => {
    const commonFoodIds = Object.values(COMMON_FOOD_IDS).flat();
    expect(commonFoodIds.filter((foodId) => !findBundledFood(foodId))).toEqual([]);
  });

  test('marks no food named after meat, fish or soup as vegetarian', () => {
    const animalProduct = /\b(meat|beef|pork|ham|chicken|turkey|fish|salmon|tuna|shrimp|soup)/i;
    const vegetarianNames = BUNDLED_FOODS.filter((food) => food.vegetarian).map((food) =>
      getFoodName(food, t),
    );
    expect(vegetarianNames.filter((name) => animalProduct.test(name))).toEqual([]);
  });

  test.each([
    ['ricePilaf', 'broth'],
    ['borscht', 'broth'],
    ['yogurtFruit', 'gelatin'],
    ['burritoBeanAndCheese', 'lard'],
    ['kimchi', 'fish sauce'],
    ['caesarSalad', 'anchovy'],
  ])('does not mark %s as vegetarian, because it often has %s', (foodId) => {
    expect(getBundledFood(foodId).vegetarian).toBe(false);
  });

  test.each([
    ['eggs', 'Egg, boiled'],
    ['milk', 'Milk, whole'],
    ['rice', 'Rice, white, cooked'],
    ['apples', 'Apple'],
    ['chicken', 'Chicken breast, roasted'],
    ['coffee', 'Coffee, black'],
    ['2 eggs', 'Egg, boiled'],
    ['cup of green tea', 'Tea, green'],
    ['yoghurt', 'Yogurt, plain'],
    ['omelette', 'Omelet, plain'],
    ['oats', 'Oatmeal, with water'],
    ['spaghetti', 'Pasta, cooked'],
    ['soda', 'Cola'],
    ['skimmed milk', 'Milk, skim'],
    ['grilled chicken', 'Chicken breast, roasted'],
  ])('lists the plain food first for the query %s', (query, expectedName) => {
    const index = createSearchIndex(BUNDLED_FOODS, (food) => getFoodName(food, t), 'en');
    const [firstName] = index.search(query).map((food) => getFoodName(food, t));
    expect(firstName).toBe(expectedName);
  });
});
