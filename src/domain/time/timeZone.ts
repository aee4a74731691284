import type { LocalDate } from './localDate';

/** A 24-hour wall-clock time, `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export type LocalDateTime = { date: LocalDate; time: LocalTime };

/** Android can report a fixed offset as its time zone, which Hermes's Intl rejects. */
const FIXED_OFFSET_ZONE_PATTERN = /^GMT([+-]\d{2}:\d{2})$/;

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** On Android, Hermes formats the hour after midnight as 24, even with `hourCycle: 'h23'`. */
export function normalizeMidnightHour(formattedTime: string): string {
  return formattedTime.replace(/^24/, '00');
}

/** Takes an explicit `timeZone` because Hermes keeps the launch-time zone in `Date`. */
export function convertToLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const fixedOffset = FIXED_OFFSET_ZONE_PATTERN.exec(timeZone)?.[1];
  if (fixedOffset) {
    const offsetMs = -Date.parse(`1970-01-01T00:00:00${fixedOffset}`);
    return convertToLocalDateTime(epochMs + offsetMs, 'UTC');
  }

  const [month, day, year, hour, minute] = getFormatter(timeZone).format(epochMs).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: normalizeMidnightHour(`${hour}:${minute}`) };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return parseAsUtc(convertToLocalDateTime(epochMs, timeZone)) - epochMs;
}

/** A time that an offset transition skips or repeats resolves with either of the two offsets. */
export function convertToEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = parseAsUtc(localDateTime);
  // The first offset is wrong when a transition lies between `wallClockMs` and the result.
  const estimatedEpochMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimatedEpochMs, timeZone);
}
