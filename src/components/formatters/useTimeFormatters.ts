import type { LocalTime } from '@/domain/time/timeZone';
import { useFormatters } from '@/localization/useFormatters';
import { useServices } from '@/services/useServices';

type TimeFormatters = Record<'formatTime' | 'formatHour', (time: LocalTime) => string>;

/** Binds the time formatters to the device's 12-hour or 24-hour setting. */
export function useTimeFormatters(): TimeFormatters {
  const { formatHour, formatTime } = useFormatters();
  const { uses24HourClock } = useServices().device.getRegionalSettings();

  return {
    formatTime: (time) => formatTime(time, uses24HourClock),
    formatHour: (time) => formatHour(time, uses24HourClock),
  };
}
