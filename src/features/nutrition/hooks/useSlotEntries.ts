import { shallowEqual } from 'react-redux';

import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import type { MealEntry } from '@/domain/records/mealEntry';
import { getYearMonth } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectMealEntriesByDate } from '@/state/mealEntries';
import { useLoadedMonths } from '@/state/useLoadedDocuments';

/** Loads the entries of one meal. A change to another meal causes no render. */
export function useSlotEntries({ date, meal }: MealSlot): readonly MealEntry[] {
  useLoadedMonths('mealEntries', [getYearMonth(date)]);
  return useAppSelector(
    (state) => selectMealEntriesByDate(state, date).filter((entry) => entry.meal === meal),
    shallowEqual,
  );
}
