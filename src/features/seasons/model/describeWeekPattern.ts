import type { TFunction } from 'i18next';

import type { WeekPattern } from '@/data/seasons';
import { getMinuteRange } from '@/data/sessions/sessions';
import { joinPhrases } from '@/localization/formatters';

/** Such as "4 days a week · 10–15 minutes". */
export function describeWeekPattern(weekPattern: WeekPattern, t: TFunction): string {
  const sessionIds = weekPattern.filter((sessionId) => sessionId !== null);
  const { min, max } = getMinuteRange(sessionIds);
  return joinPhrases(
    t('seasons.daysPerWeek', { count: sessionIds.length }),
    min === max ? t('common.minuteCount', { count: min }) : t('seasons.minuteRange', { min, max }),
  );
}
