import * as v from 'valibot';

import {
  createIntegerSchema,
  IdSchema,
  LocalDateSchema,
  type NumberRange,
  TimestampSchema,
} from './fields';

export const STEP_ENTRY_RANGE: NumberRange = { min: 1, max: 50_000 };

export const StepEntrySchema = v.object({
  id: IdSchema,
  date: LocalDateSchema,
  steps: createIntegerSchema(STEP_ENTRY_RANGE),
  createdAt: TimestampSchema,
});

export type StepEntry = v.InferOutput<typeof StepEntrySchema>;
