import { createSelector, type UnknownAction } from '@reduxjs/toolkit';

import { findDocuments, getCollection, type StoredCollection } from '@/storage/documents';

import { loadDocuments } from './persistence/loadDocuments';
import {
  problemsDismissed,
  STORAGE_PROBLEM_KINDS,
  type StorageProblemKind,
} from './persistence/problemsSlice';
import { saveDocuments } from './persistence/saveDocuments';
import type { AppThunk, RootState } from './types';

export type StorageProblem = { kind: StorageProblemKind; collections: StoredCollection[] };

/** The problems that the user has not dismissed, one per kind, most urgent first. */
export const selectStorageProblems = createSelector(
  [(state: RootState) => state.storageProblems],
  (problems): StorageProblem[] =>
    STORAGE_PROBLEM_KINDS.flatMap((kind) => {
      const collections = problems
        .filter((problem) => problem.kind === kind && !problem.isDismissed)
        .map((problem) => getCollection(problem.name));
      return collections.length > 0 ? [{ kind, collections: [...new Set(collections)] }] : [];
    }),
);

export function selectNeedsRetry(state: RootState): boolean {
  return state.storageProblems.some((problem) => problem.kind !== 'damaged');
}

/** Repeats every failed read and write. */
export function retryStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const names = getState().storageProblems.map((problem) => problem.name);
    await dispatch(loadDocuments(findDocuments(names)));
    await dispatch(saveDocuments());
  };
}

/** Hides the current problems. Automatic retries continue. */
export function dismissStorageProblems(): UnknownAction {
  return problemsDismissed();
}
