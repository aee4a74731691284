import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  listMonths,
  type LocalDate,
} from '@/domain/time/localDate';
import { getCurrentDate } from '@/services/clock/clock';
import type { DocumentDefinition } from '@/storage/documentDefinition';
import { DOCUMENTS, getPage, PAGED_COLLECTIONS } from '@/storage/documents';

import { timeZoneChanged, todayChanged } from './lifecycleSlice';
import { loadDocuments } from './persistence/loadDocuments';
import { syncActiveSeason } from './seasonEnrollments';
import type { AppThunk, RootState } from './types';

export function selectToday(state: RootState): LocalDate {
  return state.lifecycle.today;
}

export function selectTimeZone(state: RootState): string {
  return state.lifecycle.timeZone;
}

/** The settings and short lists, and the pages of the last seven days and of the current week. */
export function listTodayDocuments(today: LocalDate): DocumentDefinition[] {
  const firstDate = addCalendarDays(today, 1 - DAYS_PER_WEEK);
  const sunday = addCalendarDays(today, DAYS_PER_WEEK - 1 - getWeekdayIndex(today));
  const pages = listMonths(firstDate, sunday).flatMap((month) =>
    PAGED_COLLECTIONS.map((collection) => getPage(collection, month)),
  );
  return [
    DOCUMENTS.profile,
    DOCUMENTS.goals,
    DOCUMENTS.reminder,
    DOCUMENTS.routines,
    DOCUMENTS.favorites,
    DOCUMENTS.seasonEnrollments,
    DOCUMENTS.playerState,
    DOCUMENTS.lastExportedAt,
    ...pages,
  ];
}

/** Reads the clock's date and zone, loads what that date needs, and updates the active season. */
export function refreshToday(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const today = getCurrentDate(services.clock);
    const timeZone = services.clock.getTimeZone();
    if (today !== selectToday(getState())) dispatch(todayChanged(today));
    if (timeZone !== selectTimeZone(getState())) dispatch(timeZoneChanged(timeZone));
    await dispatch(loadDocuments(listTodayDocuments(today)));
    await dispatch(syncActiveSeason(today));
  };
}
