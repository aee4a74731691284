import * as v from 'valibot';

import { LocalDateSchema } from './fields';

/** What this device has scheduled. It is stored so that no date gets a second reminder. */
export const ReminderScheduleSchema = v.object({
  deliveredDates: v.array(LocalDateSchema),
  pendingOccurrences: v.array(
    v.object({ date: LocalDateSchema, time: v.pipe(v.string(), v.isoTime()), epochMs: v.number() }),
  ),
});

export type ReminderSchedule = v.InferOutput<typeof ReminderScheduleSchema>;

export const EMPTY_REMINDER_SCHEDULE: ReminderSchedule = {
  deliveredDates: [],
  pendingOccurrences: [],
};
