import type { SeasonEnrollment } from '@/domain/records/seasonEnrollment';
import {
  addPracticedDate,
  closeActiveEnrollment,
  getSeasonEndDate,
  hasSeasonEnded,
  startEnrollment,
} from '@/domain/seasons/enrollments';
import { listMonths, type LocalDate } from '@/domain/time/localDate';
import { getCurrentDate } from '@/services/clock/clock';
import { DOCUMENTS, getPage } from '@/storage/documents';

import { changeDocument } from './persistence/changeDocument';
import { loadDocuments } from './persistence/loadDocuments';
import type { DocumentChange } from './persistence/persistence';
import { selectDocument, selectIsLoaded } from './persistence/selectors';
import { selectPracticeLogsByDate, selectPracticeLogsInRange } from './practiceLogs';
import type { AppThunk, RootState } from './types';

export function selectSeasonEnrollments(state: RootState): readonly SeasonEnrollment[] {
  return selectDocument(state, DOCUMENTS.seasonEnrollments);
}

function selectOpenEnrollment(state: RootState): SeasonEnrollment | undefined {
  return selectSeasonEnrollments(state).findLast(({ status }) => status === 'active');
}

/** Excludes a season whose 28 days have passed but that is not marked `finished` yet. */
export function selectActiveEnrollment(state: RootState): SeasonEnrollment | undefined {
  const enrollment = selectOpenEnrollment(state);
  return enrollment && !hasSeasonEnded(enrollment, state.lifecycle.today) ? enrollment : undefined;
}

/** The latest enrollment, if it is finished and its summary has not been dismissed. */
export function selectEnrollmentToSummarize(state: RootState): SeasonEnrollment | undefined {
  if (selectOpenEnrollment(state)) return undefined;
  const enrollment = selectSeasonEnrollments(state).at(-1);
  return enrollment?.status === 'finished' && !enrollment.summaryDismissed ? enrollment : undefined;
}

function changeEnrollments(change: DocumentChange<readonly SeasonEnrollment[]>): AppThunk {
  return changeDocument(DOCUMENTS.seasonEnrollments, change);
}

export function markDatePracticed(date: LocalDate): AppThunk {
  return changeEnrollments((enrollments) => addPracticedDate(enrollments, date));
}

/** Starts `seasonId` today and leaves the active season. Joining the active season restarts it. */
export function joinSeason(seasonId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const today = getCurrentDate(services.clock);
    dispatch(changeEnrollments((enrollments) => startEnrollment(enrollments, seasonId, today)));
    if (selectPracticeLogsByDate(getState(), today).length > 0) dispatch(markDatePracticed(today));
    services.usage.track('seasonJoined');
  };
}

export function leaveSeason(): AppThunk {
  return (dispatch, _getState, { services }) => {
    const today = getCurrentDate(services.clock);
    dispatch(changeEnrollments((enrollments) => closeActiveEnrollment(enrollments, today)));
  };
}

/** Sets `summaryDismissed` on every finished enrollment. */
export function dismissSeasonSummary(): AppThunk {
  return changeEnrollments((enrollments) =>
    enrollments.map((enrollment) =>
      enrollment.status === 'finished' ? { ...enrollment, summaryDismissed: true } : enrollment,
    ),
  );
}

/** Loads the active season's logs, adds any date that it lacks, and finishes it after day 28. */
export function syncActiveSeason(today: LocalDate): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const enrollment = selectOpenEnrollment(getState());
    if (!enrollment) return;
    const { startDate, practicedDates } = enrollment;
    const endDate = getSeasonEndDate(enrollment);
    const pages = listMonths(startDate, endDate).map((month) => getPage('practiceLogs', month));
    await dispatch(loadDocuments(pages));
    // The enrollment can change during the read. The next call handles the new one.
    if (selectOpenEnrollment(getState()) !== enrollment) return;

    for (const { date } of selectPracticeLogsInRange(getState(), startDate, endDate)) {
      if (!practicedDates.includes(date)) dispatch(markDatePracticed(date));
    }
    const hasAllLogs = pages.every(({ name }) => selectIsLoaded(getState(), name));
    if (hasAllLogs && hasSeasonEnded(enrollment, today)) {
      dispatch(changeEnrollments((enrollments) => closeActiveEnrollment(enrollments, today)));
    }
  };
}
