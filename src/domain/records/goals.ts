import * as v from 'valibot';

import { createIntegerSchema, type NumberRange } from './fields';

export const GOAL_RANGES = {
  kcal: { min: 1000, max: 4000 },
  proteinG: { min: 0, max: 400 },
  fiberG: { min: 0, max: 200 },
  steps: { min: 1000, max: 30_000 },
} satisfies Record<string, NumberRange>;

export const GoalsSchema = v.object({
  kcal: createIntegerSchema(GOAL_RANGES.kcal),
  proteinG: createIntegerSchema(GOAL_RANGES.proteinG),
  fiberG: createIntegerSchema(GOAL_RANGES.fiberG),
  steps: createIntegerSchema(GOAL_RANGES.steps),
});

export type Goals = v.InferOutput<typeof GoalsSchema>;

export const DEFAULT_GOALS: Goals = { kcal: 1800, proteinG: 60, fiberG: 25, steps: 6000 };
