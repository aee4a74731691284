import type { StepEntry } from '../records/stepEntry';
import { addCalendarDays, DAYS_PER_WEEK, listDates, type LocalDate } from '../time/localDate';

type DailySteps = { date: LocalDate; steps: number };

export function sumSteps(entries: readonly StepEntry[]): number {
  return entries.reduce((total, { steps }) => total + steps, 0);
}

/** From 0 to 1, rounded down to a whole percent so that only a reached goal gives 1. */
export function getStepGoalRatio(totalSteps: number, goalSteps: number): number {
  return Math.min(Math.floor((100 * totalSteps) / goalSteps) / 100, 1);
}

/** The first of the seven days that end on `endDate`. */
export function getChartStartDate(endDate: LocalDate): LocalDate {
  return addCalendarDays(endDate, 1 - DAYS_PER_WEEK);
}

/** The totals of the seven days that end on `endDate`, oldest first. An empty day has 0. */
export function listDailySteps(entries: readonly StepEntry[], endDate: LocalDate): DailySteps[] {
  return listDates(getChartStartDate(endDate), DAYS_PER_WEEK).map((date) => ({
    date,
    steps: sumSteps(entries.filter((entry) => entry.date === date)),
  }));
}
