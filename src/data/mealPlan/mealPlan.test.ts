import { describe, expect, test } from 'vitest';

import { sumPortions } from '@/domain/nutrition/nutrients';
import { MEALS, SERVING_OPTIONS } from '@/domain/records/mealEntry';
import { MEAL_PLAN_VARIANTS } from '@/domain/records/profile';

import { listPlannedPortions, MEAL_PLAN } from './mealPlan';

describe.each(MEAL_PLAN)('$variant day $day', (planDay) => {
  const portions = listPlannedPortions(planDay, MEALS);
  const totals = sumPortions(portions);

  test('has 1,650 to 1,950 kcal', () => {
    expect(totals.kcal).toBeGreaterThanOrEqual(1650);
    expect(totals.kcal).toBeLessThanOrEqual(1950);
  });

  test('has at least 60 g of protein and 25 g of fiber', () => {
    expect(totals.proteinG).toBeGreaterThanOrEqual(60);
    expect(totals.fiberG).toBeGreaterThanOrEqual(25);
  });

  test('uses only servings that a meal entry accepts', () => {
    expect(portions.filter(({ servings }) => !SERVING_OPTIONS.includes(servings))).toEqual([]);
  });
});

describe.each(MEAL_PLAN_VARIANTS)('%s plan', (variant) => {
  const planDays = MEAL_PLAN.filter((planDay) => planDay.variant === variant);

  test('has days 1 to 7', () => {
    expect(planDays.map(({ day }) => day)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('has 28 different dishes', () => {
    expect(new Set(planDays.flatMap(({ dishIds }) => Object.values(dishIds))).size).toBe(28);
  });
});

test('has only vegetarian foods in the vegetarian plan', () => {
  const portions = MEAL_PLAN.filter(({ variant }) => variant === 'vegetarian').flatMap((planDay) =>
    listPlannedPortions(planDay, MEALS),
  );
  expect(portions.filter(({ food }) => !food.vegetarian)).toEqual([]);
});
