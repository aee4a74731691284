import type { Language } from '@/domain/localization/language';
import type { LocalDate } from '@/domain/time/localDate';
import { type LocalTime, normalizeMidnightHour } from '@/domain/time/timeZone';

const DATE_FORMATS = {
  /** Thursday, January 7 */
  weekdayLong: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, Jan 7 */
  weekdayShort: { weekday: 'short', month: 'short', day: 'numeric' },
  /** January 7, 2027 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Jan 7, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Thursday */
  weekdayName: { weekday: 'long' },
  /** Thu */
  weekdayAbbreviation: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

export type Formatters = {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** Keeps trailing zeros. */
  formatFixedNumber(value: number, fractionDigits: number): string;
  /** Without grouping, as the initial text of a field. */
  formatNumberInput(value: number, maximumFractionDigits?: number): string;
  formatPercent(ratio: number): string;
  formatDate(date: LocalDate, dateFormat: DateFormat): string;
  /** With `uses24HourClock` null, follows the language's convention. */
  formatTime(time: LocalTime, uses24HourClock: boolean | null): string;
  /** Like `formatTime`, without the minutes. */
  formatHour(time: LocalTime, uses24HourClock: boolean | null): string;
};

/** Intl constructors are slow, most of all on Hermes, so instances are cached by their options. */
function cacheByOptions<Options, Instance>(
  createInstance: (options: Options) => Instance,
): (options: Options) => Instance {
  const instances: Record<string, Instance> = {};
  return (options) => (instances[JSON.stringify(options)] ??= createInstance(options));
}

function createFormatters(language: Language): Formatters {
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(language, options),
  );
  // Local dates and times have no zone, so they are parsed and formatted as UTC.
  const getDateTimeFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }),
  );

  function formatClockTime(
    time: LocalTime,
    uses24HourClock: boolean | null,
    minute?: '2-digit',
  ): string {
    // `hour12: false` would format midnight as 24 in English.
    const deviceHourCycle = uses24HourClock ? 'h23' : 'h12';
    const formattedTime = getDateTimeFormat({
      hour: 'numeric',
      minute,
      hourCycle: uses24HourClock === null ? undefined : deviceHourCycle,
    }).format(Date.parse(`2000-01-01T${time}:00Z`));
    return normalizeMidnightHour(formattedTime);
  }

  return {
    formatNumber: (value, maximumFractionDigits = 0) =>
      getNumberFormat({ maximumFractionDigits }).format(value),
    formatFixedNumber: (value, fractionDigits) =>
      getNumberFormat({
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }).format(value),
    formatNumberInput: (value, maximumFractionDigits = 0) =>
      getNumberFormat({ maximumFractionDigits, useGrouping: false }).format(value),
    formatPercent: (ratio) => getNumberFormat({ style: 'percent' }).format(ratio),
    formatDate: (date, dateFormat) =>
      getDateTimeFormat(DATE_FORMATS[dateFormat]).format(Date.parse(`${date}T12:00:00Z`)),
    formatTime: (time, uses24HourClock) => formatClockTime(time, uses24HourClock, '2-digit'),
    formatHour: (time, uses24HourClock) => formatClockTime(time, uses24HourClock),
  };
}

export const getFormatters = cacheByOptions(createFormatters);

/** `m:ss`, rounded up to a whole second. */
export function formatMinutesAndSeconds(durationSec: number): string {
  const wholeSec = Math.ceil(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** Joins independent phrases, such as "5 minutes · 5 moves". */
export function joinPhrases(...phrases: string[]): string {
  return phrases.filter(Boolean).join(' · ');
}
