import type { TFunction } from 'i18next';

import { SEASON_LENGTH_DAYS, type SeasonEnrollment } from '@/domain/records/seasonEnrollment';
import { getSeasonDayNumber } from '@/domain/seasons/enrollments';
import type { LocalDate } from '@/domain/time/localDate';

/** Such as "Day 11 of 28" above "6 days practiced". A count of zero is omitted. */
export function describeSeasonProgress(
  enrollment: SeasonEnrollment,
  today: LocalDate,
  t: TFunction,
): string {
  const day = getSeasonDayNumber(enrollment, today);
  const count = enrollment.practicedDates.length;
  const dayLine = t('seasons.dayOfSeason', { day, length: SEASON_LENGTH_DAYS });
  return count > 0 ? `${dayLine}\n${t('seasons.daysPracticed', { count })}` : dayLine;
}
