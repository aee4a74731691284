import { useEffect } from 'react';

import type { YearMonth } from '@/domain/time/localDate';
import { findDocuments, getPageName, type PagedCollection } from '@/storage/documents';

import { useAppDispatch, useAppSelector } from './hooks';
import type { LoadStatus } from './persistence/documentsSlice';
import { loadDocuments } from './persistence/loadDocuments';
import { selectLoadStatus } from './persistence/selectors';

function useLoadedDocuments(names: readonly string[]): LoadStatus {
  const dispatch = useAppDispatch();
  // A string keeps the effect's dependency stable when `names` is a new array on each render.
  const pendingNames = useAppSelector((state) =>
    names.filter((name) => selectLoadStatus(state, name) === 'loading').join(','),
  );
  const isUnreadable = useAppSelector((state) =>
    names.some((name) => selectLoadStatus(state, name) === 'unreadable'),
  );

  useEffect(() => {
    if (pendingNames) void dispatch(loadDocuments(findDocuments(pendingNames.split(','))));
  }, [dispatch, pendingNames]);

  if (pendingNames) return 'loading';
  return isUnreadable ? 'unreadable' : 'loaded';
}

/** Loads the pages of `months`. Until the status is `loaded`, selectors may lack their records. */
export function useLoadedMonths(
  collection: PagedCollection,
  months: readonly YearMonth[],
): LoadStatus {
  return useLoadedDocuments(months.map((month) => getPageName(collection, month)));
}

/** Loads one of the collections that start-up does not read. */
export function useLoadedCollection(collection: 'customFoods' | 'weightEntries'): LoadStatus {
  return useLoadedDocuments([collection]);
}
