import type { MealEntry } from '@/domain/records/mealEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { getCurrentDate } from '@/services/clock/clock';

import { createRangeSelector, getPageByDate } from './pages';
import { deleteRecord, saveRecord } from './persistence/changeDocument';
import type { AppThunk, RootState } from './types';

/** `date` defaults to the clock's current date. */
export type MealEntryInput = Omit<MealEntry, 'id' | 'date'> & { date?: LocalDate };

export const selectMealEntriesInRange = createRangeSelector('mealEntries');

export function selectMealEntriesByDate(state: RootState, date: LocalDate): readonly MealEntry[] {
  return selectMealEntriesInRange(state, date, date);
}

/** Saves `entry` with its own id, which undoes its deletion. */
export function saveMealEntry(entry: MealEntry): AppThunk<MealEntry> {
  return saveRecord(getPageByDate('mealEntries', entry.date), entry);
}

/** Gives each of `inputs` a new id and returns the new entries. */
export function addMealEntries(inputs: readonly MealEntryInput[]): AppThunk<MealEntry[]> {
  return (dispatch, _getState, { services }) => {
    const today = getCurrentDate(services.clock);
    return inputs.map((input) =>
      dispatch(
        saveMealEntry({ ...input, id: services.device.createId(), date: input.date ?? today }),
      ),
    );
  };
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
