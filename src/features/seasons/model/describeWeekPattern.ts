import type { TFunction } from 'i18next';

import type { WeekPattern } from '@/data/seasons';
import { getSession } from '@/data/sessions/sessions';
import { getTotalSec, roundToMinutes } from '@/domain/practice/duration';
import { joinPhrases } from '@/localization/formatters';

/** Such as "4 days a week · 10–15 minutes". */
export function describeWeekPattern(weekPattern: WeekPattern, t: TFunction): string {
  const minutesByDay = weekPattern
    .filter((sessionId) => sessionId !== null)
    .map((sessionId) => roundToMinutes(getTotalSec(getSession(sessionId))));
  const min = Math.min(...minutesByDay);
  const max = Math.max(...minutesByDay);
  return joinPhrases(
    t('seasons.daysPerWeek', { count: minutesByDay.length }),
    min === max ? t('common.minuteCount', { count: min }) : t('seasons.minuteRange', { min, max }),
  );
}
