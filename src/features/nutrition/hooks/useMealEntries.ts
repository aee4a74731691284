import type { MealEntry } from '@/domain/records/mealEntry';
import { listMonths, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectMealEntriesInRange } from '@/state/mealEntries';
import { useLoadedMonths } from '@/state/useLoadedDocuments';

type MealEntries = { isLoading: boolean; entries: readonly MealEntry[] };

/** Loads the entries from `startDate` to `endDate`, inclusive. */
export function useMealEntries(startDate: LocalDate, endDate: LocalDate): MealEntries {
  const status = useLoadedMonths('mealEntries', listMonths(startDate, endDate));
  const entries = useAppSelector((state) => selectMealEntriesInRange(state, startDate, endDate));
  return { isLoading: status === 'loading', entries };
}
