import { deduplicateRecords, RECORD_TYPES } from '../records/collections';
import { SEASON_LENGTH_DAYS, type SeasonEnrollment } from '../records/seasonEnrollment';
import { addCalendarDays, countCalendarDays, type LocalDate } from '../time/localDate';

/** The date of day 28. */
export function getSeasonEndDate(enrollment: SeasonEnrollment): LocalDate {
  return addCalendarDays(enrollment.startDate, SEASON_LENGTH_DAYS - 1);
}

/** 1 on `startDate`, and also before it, which travel across time zones can cause. */
export function getSeasonDayNumber(enrollment: SeasonEnrollment, today: LocalDate): number {
  return Math.max(countCalendarDays(enrollment.startDate, today), 0) + 1;
}

export function hasSeasonEnded(enrollment: SeasonEnrollment, today: LocalDate): boolean {
  return today > getSeasonEndDate(enrollment);
}

/** Marks the active enrollment `finished` if its 28 days have passed, and `left` otherwise. */
export function closeActiveEnrollment(
  enrollments: readonly SeasonEnrollment[],
  today: LocalDate,
): SeasonEnrollment[] {
  const closedEnrollments = enrollments.map((enrollment): SeasonEnrollment => {
    if (enrollment.status !== 'active') return enrollment;
    return { ...enrollment, status: hasSeasonEnded(enrollment, today) ? 'finished' : 'left' };
  });
  return deduplicateRecords(closedEnrollments, RECORD_TYPES.seasonEnrollments);
}

/** Closes the active enrollment. A second start of `seasonId` on one date replaces the first. */
export function startEnrollment(
  enrollments: readonly SeasonEnrollment[],
  seasonId: string,
  today: LocalDate,
): SeasonEnrollment[] {
  const otherEnrollments = closeActiveEnrollment(enrollments, today).filter(
    (enrollment) => enrollment.seasonId !== seasonId || enrollment.startDate !== today,
  );
  return [
    ...otherEnrollments,
    { seasonId, startDate: today, status: 'active', practicedDates: [] },
  ];
}

function isMissingDate(enrollment: SeasonEnrollment, date: LocalDate): boolean {
  return (
    enrollment.status !== 'left' &&
    !enrollment.practicedDates.includes(date) &&
    date >= enrollment.startDate &&
    !hasSeasonEnded(enrollment, date)
  );
}

/** Adds `date` to the season that covers it. Returns `enrollments` itself when nothing changes. */
export function addPracticedDate(
  enrollments: readonly SeasonEnrollment[],
  date: LocalDate,
): readonly SeasonEnrollment[] {
  const target = enrollments.findLast((enrollment) => isMissingDate(enrollment, date));
  if (!target) return enrollments;
  const practicedDates = [...target.practicedDates, date].sort();
  return enrollments.map((enrollment) =>
    enrollment === target ? { ...target, practicedDates } : enrollment,
  );
}
