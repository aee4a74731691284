import type { BundledFood } from '@/domain/nutrition/food';
import type { Meal } from '@/domain/records/mealEntry';

import foods from './foods.json';

/** Ingredients precede dishes, which is their order among equally ranked search results. */
export const BUNDLED_FOODS = foods as readonly BundledFood[];

const FOODS_BY_ID = new Map(BUNDLED_FOODS.map((food) => [food.id, food]));

/** What the food search suggests for a meal that has little or no history. */
export const COMMON_FOOD_IDS: Record<Meal, readonly string[]> = {
  breakfast: [
    'oatmealWithMilk',
    'eggBoiled',
    'toastWholeWheat',
    'banana',
    'yogurtPlain',
    'coffeeBlack',
    'teaBlack',
    'milkWhole',
    'blueberries',
    'orangeJuice',
  ],
  lunch: [
    'vegetableSoup',
    'saladMixed',
    'chickenBreastRoasted',
    'riceWhite',
    'breadWholeWheat',
    'hamAndCheeseSandwich',
    'tunaCanned',
    'tomato',
    'lentilSoup',
    'apple',
  ],
  dinner: [
    'salmonBaked',
    'chickenBreastRoasted',
    'potatoBoiled',
    'riceWhite',
    'pastaWithTomatoSauce',
    'broccoli',
    'saladMixed',
    'tofuFirm',
    'beefStew',
    'stirFriedVegetables',
  ],
  snack: [
    'apple',
    'banana',
    'almonds',
    'yogurtPlain',
    'mandarinOrange',
    'crackersWheat',
    'cheeseCheddar',
    'grapes',
    'darkChocolate',
    'teaGreen',
  ],
};

export function findBundledFood(foodId: string): BundledFood | undefined {
  return FOODS_BY_ID.get(foodId);
}

/** For ids from bundled data. An id from a stored record may be unknown: use `findBundledFood`. */
export function getBundledFood(foodId: string): BundledFood {
  const food = findBundledFood(foodId);
  if (!food) throw new Error(`No bundled food has the id "${foodId}".`);
  return food;
}
