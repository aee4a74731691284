import {
  createPracticeLog,
  isSnapshotExpired,
  type PlayerRun,
  type PlayerState,
} from '@/domain/records/playerState';
import type { PracticeLog } from '@/domain/records/practiceLog';
import { getCurrentTimestamp } from '@/services/clock/clock';
import { DOCUMENTS } from '@/storage/documents';

import { getPageByDate } from './pages';
import { changeDocument } from './persistence/changeDocument';
import { loadDocuments } from './persistence/loadDocuments';
import { saveDocuments } from './persistence/saveDocuments';
import { selectDocument, selectIsLoaded, selectIsSaved } from './persistence/selectors';
import { addPracticeLog, selectPracticeLogsByDate } from './practiceLogs';
import { markDatePracticed } from './seasonEnrollments';
import type { AppThunk, RootState } from './types';

function selectLogOfRun(
  state: RootState,
  run: Pick<PlayerRun, 'logId' | 'startDate'>,
): PracticeLog | undefined {
  return selectPracticeLogsByDate(state, run.startDate).find((log) => log.id === run.logId);
}

/** The snapshot of the run that can be resumed, or null. A logged run cannot be resumed. */
export function selectPlayerSnapshot(state: RootState): PlayerState | null {
  const snapshot = selectDocument(state, DOCUMENTS.playerState);
  return snapshot && !selectLogOfRun(state, snapshot) ? snapshot : null;
}

function removeSnapshot(logId: string): AppThunk {
  return changeDocument(DOCUMENTS.playerState, (snapshot) =>
    snapshot?.logId === logId ? null : snapshot,
  );
}

/**
 * Ends `run`: logs it, once per `logId`, if it has a completed move, and removes its snapshot.
 * The log is in the state synchronously. The snapshot stays stored until the log is stored.
 */
export function endPractice(
  run: PlayerRun,
  status: PracticeLog['status'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const log = createPracticeLog(run, status);
    if (log) {
      dispatch(addPracticeLog(log));
      await dispatch(saveDocuments());
      if (!selectIsSaved(getState(), getPageByDate('practiceLogs', log.date).name)) return;
      dispatch(markDatePracticed(log.date));
    }
    dispatch(removeSnapshot(run.logId));
    await dispatch(saveDocuments());
  };
}

/**
 * Stores `run` with the current time. Another run's snapshot is ended as `partial`, never
 * overwritten, so a call may store nothing; the player calls again every second.
 */
export function savePlayerSnapshot(run: PlayerRun): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!selectIsLoaded(getState(), DOCUMENTS.playerState.name)) return;
    if (selectLogOfRun(getState(), run)) return;

    const storedSnapshot = selectDocument(getState(), DOCUMENTS.playerState);
    if (storedSnapshot && storedSnapshot.logId !== run.logId) {
      void dispatch(endPractice(storedSnapshot, 'partial'));
      return;
    }

    const snapshot = { ...run, savedAt: getCurrentTimestamp(services.clock) };
    dispatch(changeDocument(DOCUMENTS.playerState, () => snapshot));
  };
}

/** At launch, ends the stored run if it is already logged or too old to resume. */
export function endStalePractice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const snapshot = selectDocument(getState(), DOCUMENTS.playerState);
    if (!snapshot) return;
    await dispatch(loadDocuments([getPageByDate('practiceLogs', snapshot.startDate)]));
    const isExpired = isSnapshotExpired(snapshot, services.clock.getEpochMs());
    if (isExpired || selectLogOfRun(getState(), snapshot)) {
      await dispatch(endPractice(snapshot, 'partial'));
    }
  };
}
