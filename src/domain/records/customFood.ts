import * as v from 'valibot';

import {
  createNameSchema,
  createNumberSchema,
  createTextSchema,
  IdSchema,
  type NumberRange,
} from './fields';

export const MAX_FOOD_NAME_LENGTH = 100;
export const MAX_SERVING_LABEL_LENGTH = 60;

export const NUTRIENT_RANGES = {
  kcal: { min: 0, max: 2000 },
  proteinG: { min: 0, max: 200 },
  fiberG: { min: 0, max: 200 },
} satisfies Record<string, NumberRange>;

/** The nutrients in one serving. */
export const NutrientsSchema = v.object({
  kcal: createNumberSchema(NUTRIENT_RANGES.kcal),
  proteinG: createNumberSchema(NUTRIENT_RANGES.proteinG),
  fiberG: createNumberSchema(NUTRIENT_RANGES.fiberG),
});

export type Nutrients = v.InferOutput<typeof NutrientsSchema>;

export const CustomFoodSchema = v.object({
  id: IdSchema,
  name: createNameSchema(MAX_FOOD_NAME_LENGTH),
  ...NutrientsSchema.entries,
  /** Empty when the user entered none. */
  servingLabel: createTextSchema(MAX_SERVING_LABEL_LENGTH),
  vegetarian: v.boolean(),
  custom: v.literal(true),
});

export type CustomFood = v.InferOutput<typeof CustomFoodSchema>;
