import { documentCopiedAside, documentSaved } from './documentsSlice';
import { documentSaveFailed } from './problemsSlice';
import type { AppThunk } from '../types';

/**
 * Writes the latest value of each unsaved document, after all earlier storage tasks.
 * Never rejects: a document whose write fails stays unsaved.
 */
export function saveDocuments(): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) =>
    persistence.runExclusive(async (storage) => {
      for (const name of getState().documents.unsavedNames) {
        const document = getState().documents.byName[name];
        if (!document) continue;
        try {
          if (document.isDamaged) {
            await storage.copyAside(name);
            dispatch(documentCopiedAside({ name }));
          }
          if (document.value === null) await storage.remove(name);
          else await storage.write(name, JSON.stringify(document.value));
          dispatch(documentSaved({ name, revision: document.revision }));
        } catch {
          dispatch(documentSaveFailed({ name }));
        }
      }
    });
}
