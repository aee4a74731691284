import * as v from 'valibot';

import { NoteSchema, type PracticeLog } from '@/domain/records/practiceLog';
import type { LocalDate, YearMonth } from '@/domain/time/localDate';
import { getPage } from '@/storage/documents';

import { createRangeSelector, getPageByDate } from './pages';
import { changeDocument } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export const selectPracticeLogsInRange = createRangeSelector('practiceLogs');

export function selectPracticeLogsByDate(
  state: RootState,
  date: LocalDate,
): readonly PracticeLog[] {
  return selectPracticeLogsInRange(state, date, date);
}

export function selectPracticeLogsByMonth(
  state: RootState,
  month: YearMonth,
): readonly PracticeLog[] {
  return selectDocument(state, getPage('practiceLogs', month));
}

/** Does nothing if a log with the same id exists. */
export function addPracticeLog(log: PracticeLog): AppThunk {
  return changeDocument(getPageByDate('practiceLogs', log.date), (logs) =>
    logs.some(({ id }) => id === log.id) ? logs : [...logs, log],
  );
}

/** Blank `text` removes the note. Throws if `text` exceeds `MAX_NOTE_LENGTH`. */
export function updatePracticeNote(
  { id, date }: Pick<PracticeLog, 'id' | 'date'>,
  text: string,
): AppThunk {
  const note = v.parse(NoteSchema, text.trim()) || undefined;
  return changeDocument(getPageByDate('practiceLogs', date), (logs) =>
    logs.map((log) => (log.id === id ? { ...log, note } : log)),
  );
}
