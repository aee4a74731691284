import type { LocalDate } from '@/domain/time/localDate';
import { convertToLocalDateTime } from '@/domain/time/timeZone';

export type Clock = {
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
};

export function getCurrentDate(clock: Clock): LocalDate {
  return convertToLocalDateTime(clock.getEpochMs(), clock.getTimeZone()).date;
}

export function getCurrentTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
