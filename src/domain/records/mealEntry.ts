import * as v from 'valibot';

import { CustomFoodSchema, NutrientsSchema } from './customFood';
import { IdSchema, LocalDateSchema } from './fields';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const SERVING_OPTIONS: readonly number[] = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

export type Meal = (typeof MEALS)[number];

export const MealEntrySchema = v.object({
  id: IdSchema,
  date: LocalDateSchema,
  meal: v.picklist(MEALS),
  foodId: IdSchema,
  servings: v.picklist(SERVING_OPTIONS),
  // A per-serving snapshot of the food. Only a custom food supplies the two text fields.
  ...NutrientsSchema.entries,
  foodName: v.optional(CustomFoodSchema.entries.name),
  servingLabel: v.optional(CustomFoodSchema.entries.servingLabel),
});

export type MealEntry = v.InferOutput<typeof MealEntrySchema>;
