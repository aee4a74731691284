import type { MealEntryDraft } from '@/domain/nutrition/mealEntryDraft';
import type { MealEntry } from '@/domain/records/mealEntry';
import type { LocalDate } from '@/domain/time/localDate';

import { createRangeSelector, getPageByDate } from './pages';
import { deleteRecord, saveRecord } from './persistence/changeDocument';
import type { AppThunk, RootState } from './types';

export const selectMealEntriesInRange = createRangeSelector('mealEntries');

export function selectMealEntriesByDate(state: RootState, date: LocalDate): readonly MealEntry[] {
  return selectMealEntriesInRange(state, date, date);
}

/** Saves `entry` with its own id, which undoes its deletion. */
export function saveMealEntry(entry: MealEntry): AppThunk<MealEntry> {
  return saveRecord(getPageByDate('mealEntries', entry.date), entry);
}

/** Gives each of `drafts` a new id and returns the new entries. */
export function addMealEntries(drafts: readonly MealEntryDraft[]): AppThunk<MealEntry[]> {
  return (dispatch, _getState, { services }) =>
    drafts.map((draft) => dispatch(saveMealEntry({ ...draft, id: services.device.createId() })));
}

export function updateMealEntry(
  entry: MealEntry,
  fields: Partial<Pick<MealEntry, 'meal' | 'servings'>>,
): AppThunk<MealEntry> {
  return saveMealEntry({ ...entry, ...fields });
}

export function deleteMealEntry(entry: MealEntry): AppThunk {
  return deleteRecord(getPageByDate('mealEntries', entry.date), entry.id);
}
