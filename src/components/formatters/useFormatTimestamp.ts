import { convertToLocalDateTime } from '@/domain/time/timeZone';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectTimeZone } from '@/state/today';

import { useTimeFormatters } from './useTimeFormatters';

/** Returns a function that formats the date and time of an ISO timestamp in the device's zone. */
export function useFormatTimestamp(): (timestamp: string) => { date: string; time: string } {
  const { formatDate } = useFormatters();
  const { formatTime } = useTimeFormatters();
  const timeZone = useAppSelector(selectTimeZone);

  return (timestamp) => {
    const { date, time } = convertToLocalDateTime(Date.parse(timestamp), timeZone);
    return { date: formatDate(date, 'long'), time: formatTime(time) };
  };
}
