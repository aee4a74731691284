import * as v from 'valibot';

import { IdSchema, LocalDateSchema } from './fields';

export const SEASON_LENGTH_DAYS = 28;

export const SeasonEnrollmentSchema = v.object({
  seasonId: IdSchema,
  startDate: LocalDateSchema,
  status: v.picklist(['active', 'finished', 'left']),
  practicedDates: v.array(LocalDateSchema),
  summaryDismissed: v.optional(v.boolean()),
});

export type SeasonEnrollment = v.InferOutput<typeof SeasonEnrollmentSchema>;
