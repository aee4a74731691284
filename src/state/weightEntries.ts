import { createSelector } from '@reduxjs/toolkit';

import type { WeightEntry } from '@/domain/records/weightEntry';
import { DOCUMENTS } from '@/storage/documents';

import { deleteRecord, saveRecord } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

type WeightEntryInput = Omit<WeightEntry, 'id'> & { id?: string };

/** Oldest first. Requires `useLoadedCollection('weightEntries')`. */
export const selectWeightEntries = createSelector(
  [(state: RootState) => selectDocument(state, DOCUMENTS.weightEntries)],
  (entries): readonly WeightEntry[] =>
    [...entries].sort((first, second) => (first.date < second.date ? -1 : 1)),
);

/** Replaces any entry with the same date or id. Passing a deleted entry undoes its deletion. */
export function saveWeightEntry(input: WeightEntryInput): AppThunk<WeightEntry> {
  return (dispatch, getState, { services }) => {
    const id = input.id ?? services.device.createId();
    const previousEntry = selectWeightEntries(getState()).find((entry) => entry.id === id);
    const savedEntry = dispatch(saveRecord(DOCUMENTS.weightEntries, { ...input, id }));
    if (previousEntry && previousEntry.date !== input.date)
      dispatch(deleteWeightEntry(previousEntry));
    return savedEntry;
  };
}

export function deleteWeightEntry(entry: WeightEntry): AppThunk {
  return deleteRecord(DOCUMENTS.weightEntries, entry.date);
}
