import { isAnyOf } from '@reduxjs/toolkit';

import { documentChanged, documentRead } from './documentsSlice';
import { saveDocuments } from './saveDocuments';
import { retryStorage, selectNeedsRetry } from '../storageProblems';
import type { AppStartListening } from '../types';

export const RETRY_INTERVAL_MS = 5000;

export function addPersistenceListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(documentChanged, documentRead),
    effect: (_action, { dispatch }) => dispatch(saveDocuments()),
  });

  startListening({
    predicate: (_action, state) => selectNeedsRetry(state),
    effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
      // One timer at a time. A retry that fails dispatches an action, which starts the next.
      unsubscribe();
      await delay(RETRY_INTERVAL_MS);
      subscribe();
      await dispatch(retryStorage());
    },
  });
}
