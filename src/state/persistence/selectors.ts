import type { DocumentDefinition } from '@/storage/documentDefinition';

import type { LoadStatus } from './documentsSlice';
import type { RootState } from '../types';

export function selectDocument<T>(state: RootState, document: DocumentDefinition<T>): T {
  // Every value under this name came from `document`'s schema or from a change typed by it.
  return (state.documents.byName[document.name]?.value ?? document.defaultValue) as T;
}

export function selectLoadStatus(state: RootState, name: string): LoadStatus {
  return state.documents.byName[name]?.status ?? 'loading';
}

export function selectIsLoaded(state: RootState, name: string): boolean {
  return selectLoadStatus(state, name) === 'loaded';
}

/** Whether storage holds every change made to the document. */
export function selectIsSaved(state: RootState, name: string): boolean {
  return selectIsLoaded(state, name) && !state.documents.unsavedNames.includes(name);
}
