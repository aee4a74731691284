import type { ReminderSchedule } from '../records/reminderSchedule';
import { listDates, type LocalDate } from '../time/localDate';
import { convertToEpochMs, convertToLocalDateTime, type LocalTime } from '../time/timeZone';

/** iOS keeps at most 64 pending notifications. */
export const PLANNED_DAY_COUNT = 56;

/** UTC offsets span 26 hours, so a change of time zone moves the date by at most two days. */
export const MAX_DATE_SHIFT_DAYS = 2;

export type ReminderPlanInput = {
  /** Null when reminders are off. */
  time: LocalTime | null;
  nowEpochMs: number;
  timeZone: string;
  completedDates: readonly LocalDate[];
};

function listDeliveredDates(schedule: ReminderSchedule, nowEpochMs: number): LocalDate[] {
  const dueDates = schedule.pendingOccurrences
    .filter(({ epochMs }) => epochMs <= nowEpochMs)
    .map(({ date }) => date);
  return [...schedule.deliveredDates, ...dueDates].slice(-(MAX_DATE_SHIFT_DAYS + 1));
}

/** Plans one-off reminders, because a repeating trigger cannot skip a date. */
export function planReminders(
  previousSchedule: ReminderSchedule,
  { time, nowEpochMs, timeZone, completedDates }: ReminderPlanInput,
): ReminderSchedule {
  const deliveredDates = listDeliveredDates(previousSchedule, nowEpochMs);
  if (time === null) return { deliveredDates, pendingOccurrences: [] };

  const today = convertToLocalDateTime(nowEpochMs, timeZone).date;
  const pendingOccurrences = listDates(today, PLANNED_DAY_COUNT)
    .filter((date) => !completedDates.includes(date) && !deliveredDates.includes(date))
    .map((date) => ({ date, time, epochMs: convertToEpochMs({ date, time }, timeZone) }))
    .filter(({ epochMs }) => epochMs > nowEpochMs);
  return { deliveredDates, pendingOccurrences };
}
