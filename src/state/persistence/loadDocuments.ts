import type { DocumentDefinition } from '@/storage/documentDefinition';
import { readDocument } from '@/storage/readDocument';

import { documentRead } from './documentsSlice';
import { applyDeferredChanges } from './persistence';
import { selectIsLoaded } from './selectors';
import type { AppThunk } from '../types';

/** Reads, in parallel, those of `documents` that are not loaded. Never rejects. */
export function loadDocuments(documents: readonly DocumentDefinition[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, services }) => {
    const isPending = ({ name }: { name: string }): boolean => !selectIsLoaded(getState(), name);
    if (!documents.some(isPending)) return;

    await persistence.runExclusive(async (storage) => {
      const regionalSettings = services.device.getRegionalSettings();
      const results = await Promise.all(
        documents
          .filter(isPending)
          .map((document) => readDocument(storage, document, regionalSettings)),
      );
      for (const result of results) {
        // `documents` may repeat a name, and a second result would discard the deferred changes.
        if (!isPending(result)) continue;
        const value = applyDeferredChanges(persistence, result.name, result.value);
        if (result.condition !== 'unreadable') persistence.deferredChanges.delete(result.name);
        dispatch(documentRead({ ...result, value, hasChanges: value !== result.value }));
      }
    });
  };
}
