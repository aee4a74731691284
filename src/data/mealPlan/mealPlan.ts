import type { Portion } from '@/domain/nutrition/food';
import { type Meal, MEALS } from '@/domain/records/mealEntry';
import { MEAL_PLAN_VARIANTS, type MealPlanVariant } from '@/domain/records/profile';

import { DISHES, type DishId } from './dishes';
import { getBundledFood } from '../foodCatalog';

export type MealPlanDay = {
  /** From 1 to 7. */
  day: number;
  variant: MealPlanVariant;
  dishIds: Record<Meal, DishId>;
  meals: { meal: Meal; foodId: string; servings: number }[];
};

const DAILY_DISH_IDS: Record<MealPlanVariant, Record<Meal, DishId>[]> = {
  standard: [
    {
      breakfast: 'berryOatmeal',
      lunch: 'turkeySandwichAndSoup',
      dinner: 'salmonAndPotatoes',
      snack: 'appleAndPeanutButter',
    },
    {
      breakfast: 'eggsOnToast',
      lunch: 'tunaBeanSalad',
      dinner: 'chickenStirFry',
      snack: 'pearAndAlmonds',
    },
    {
      breakfast: 'yogurtBowl',
      lunch: 'chickenQuinoaBowl',
      dinner: 'pastaWithMeatSauce',
      snack: 'carrotsAndHummus',
    },
    {
      breakfast: 'avocadoToast',
      lunch: 'minestroneLunch',
      dinner: 'codWithRatatouille',
      snack: 'cottageCheeseAndPeach',
    },
    {
      breakfast: 'branFlakes',
      lunch: 'sardinesOnRye',
      dinner: 'porkWithSweetPotato',
      snack: 'yogurtAndWalnuts',
    },
    {
      breakfast: 'omeletWithRye',
      lunch: 'chickenRiceAndBeans',
      dinner: 'beefStewWithBuckwheat',
      snack: 'kefirAndApricots',
    },
    {
      breakfast: 'berryPancakes',
      lunch: 'shrimpTabbouleh',
      dinner: 'roastChicken',
      snack: 'chocolateAndMandarins',
    },
  ],
  vegetarian: [
    {
      breakfast: 'berryOatmeal',
      lunch: 'hummusPita',
      dinner: 'lentilCurryAndRice',
      snack: 'appleAndPeanutButter',
    },
    {
      breakfast: 'eggsOnToast',
      lunch: 'mozzarellaBeanSalad',
      dinner: 'tofuStirFry',
      snack: 'pearAndAlmonds',
    },
    {
      breakfast: 'yogurtBowl',
      lunch: 'chickpeaQuinoaBowl',
      dinner: 'vegetableLasagna',
      snack: 'carrotsAndHummus',
    },
    {
      breakfast: 'avocadoToast',
      lunch: 'lentilBeetSalad',
      dinner: 'chickpeasWithRatatouille',
      snack: 'cottageCheeseAndPeach',
    },
    { breakfast: 'branFlakes', lunch: 'eggsOnRye', dinner: 'beanChili', snack: 'yogurtAndWalnuts' },
    {
      breakfast: 'omeletWithRye',
      lunch: 'blackBeanTacos',
      dinner: 'mushroomBuckwheat',
      snack: 'kefirAndApricots',
    },
    {
      breakfast: 'berryPancakes',
      lunch: 'falafelPlate',
      dinner: 'pastaPrimavera',
      snack: 'chocolateAndMandarins',
    },
  ],
};

export const MEAL_PLAN: readonly MealPlanDay[] = MEAL_PLAN_VARIANTS.flatMap((variant) =>
  DAILY_DISH_IDS[variant].map((dishIds, dayIndex) => ({
    day: dayIndex + 1,
    variant,
    dishIds,
    meals: MEALS.flatMap((meal) =>
      Object.entries(DISHES[dishIds[meal]]).map(([foodId, servings]) => ({
        meal,
        foodId,
        servings,
      })),
    ),
  })),
);

export function listPlannedPortions(planDay: MealPlanDay, meals: readonly Meal[]): Portion[] {
  return planDay.meals
    .filter(({ meal }) => meals.includes(meal))
    .map(({ foodId, servings }) => ({ food: getBundledFood(foodId), servings }));
}
