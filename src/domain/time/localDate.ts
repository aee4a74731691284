import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type YearMonth = string;

export const DAYS_PER_WEEK = 7;

function formatIsoDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countCalendarDays(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return getISODay(parseISO(date)) - 1;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(startDate, offset));
}

/** The dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  return listDates(addCalendarDays(date, -getWeekdayIndex(date)), DAYS_PER_WEEK);
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: YearMonth, monthCount: number): YearMonth {
  return getYearMonth(formatIsoDate(addMonths(parseISO(month), monthCount)));
}

/** The months that the inclusive range from `startDate` to `endDate` touches. */
export function listMonths(startDate: LocalDate, endDate: LocalDate): YearMonth[] {
  const monthCount = differenceInCalendarMonths(parseISO(endDate), parseISO(startDate)) + 1;
  return Array.from({ length: monthCount }, (_, offset) =>
    addCalendarMonths(getYearMonth(startDate), offset),
  );
}
