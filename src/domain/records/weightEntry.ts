import * as v from 'valibot';

import { createNumberSchema, IdSchema, LocalDateSchema, type NumberRange } from './fields';

export const WEIGHT_KG_RANGE: NumberRange = { min: 30, max: 300 };

export const WeightEntrySchema = v.object({
  id: IdSchema,
  date: LocalDateSchema,
  weightKg: createNumberSchema(WEIGHT_KG_RANGE),
});

export type WeightEntry = v.InferOutput<typeof WeightEntrySchema>;
