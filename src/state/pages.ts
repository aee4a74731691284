import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RecordByCollection } from '@/domain/records/collections';
import { getYearMonth, listMonths, type LocalDate } from '@/domain/time/localDate';
import type { ListDocument } from '@/storage/documentDefinition';
import { getPage, type PagedCollection } from '@/storage/documents';

import { selectDocument } from './persistence/selectors';
import type { RootState } from './types';

type RangeSelector<T> = (
  state: RootState,
  startDate: LocalDate,
  endDate: LocalDate,
) => readonly T[];

// Selectors run after every action, so the date arithmetic is cached.
const listMonthsMemoized = weakMapMemoize(listMonths);

export function getPageByDate<C extends PagedCollection>(
  collection: C,
  date: LocalDate,
): ListDocument<RecordByCollection[C]> {
  return getPage(collection, getYearMonth(date));
}

/**
 * Creates a selector of the loaded records in an inclusive date range, by month and then in the
 * order of entry. Its result keeps its identity until one of the range's pages changes.
 */
export function createRangeSelector<C extends PagedCollection>(
  collection: C,
): RangeSelector<RecordByCollection[C]> {
  const filterPages = weakMapMemoize(
    (startDate: LocalDate, endDate: LocalDate, ...pages: (readonly RecordByCollection[C][])[]) =>
      pages.flatMap((page) => page.filter(({ date }) => date >= startDate && date <= endDate)),
  );
  return (state, startDate, endDate) => {
    const pages = listMonthsMemoized(startDate, endDate).map((month) =>
      selectDocument(state, getPage(collection, month)),
    );
    return filterPages(startDate, endDate, ...pages);
  };
}
