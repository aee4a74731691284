import * as v from 'valibot';

import type { LocalTime } from '../time/timeZone';

export const QUIET_START = '22:00';
export const QUIET_END = '07:30';

export function isInQuietHours(time: LocalTime): boolean {
  return time >= QUIET_START || time < QUIET_END;
}

export const ReminderSettingsSchema = v.object({
  enabled: v.boolean(),
  time: v.pipe(
    v.string(),
    v.isoTime(),
    v.check((time) => !isInQuietHours(time)),
  ),
  quietStart: v.literal(QUIET_START),
  quietEnd: v.literal(QUIET_END),
});

export type ReminderSettings = v.InferOutput<typeof ReminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  time: '09:00',
  quietStart: QUIET_START,
  quietEnd: QUIET_END,
};
