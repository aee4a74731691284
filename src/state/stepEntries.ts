import type { StepEntry } from '@/domain/records/stepEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { getCurrentDate, getCurrentTimestamp } from '@/services/clock/clock';

import { createRangeSelector, getPageByDate } from './pages';
import { deleteRecord, saveRecord } from './persistence/changeDocument';
import type { AppThunk, RootState } from './types';

export const selectStepEntriesInRange = createRangeSelector('stepEntries');

export function selectStepEntriesByDate(state: RootState, date: LocalDate): readonly StepEntry[] {
  return selectStepEntriesInRange(state, date, date);
}

/** Saves `entry` with its own id, which undoes its deletion. */
export function saveStepEntry(entry: StepEntry): AppThunk<StepEntry> {
  return saveRecord(getPageByDate('stepEntries', entry.date), entry);
}

/** `date` defaults to the clock's current date. */
export function addStepEntry(steps: number, date?: LocalDate): AppThunk<StepEntry> {
  return (dispatch, _getState, { services: { clock, device } }) =>
    dispatch(
      saveStepEntry({
        id: device.createId(),
        date: date ?? getCurrentDate(clock),
        steps,
        createdAt: getCurrentTimestamp(clock),
      }),
    );
}

export function deleteStepEntry(entry: StepEntry): AppThunk {
  return deleteRecord(getPageByDate('stepEntries', entry.date), entry.id);
}
