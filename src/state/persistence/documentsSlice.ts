import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadResult } from '@/storage/readDocument';

export type LoadStatus = 'loading' | 'loaded' | 'unreadable';

export type DocumentState = {
  value: unknown;
  status: LoadStatus;
  /** The stored value is damaged and must be copied aside before it is overwritten. */
  isDamaged: boolean;
  /** Incremented by each change, which reveals a change made during a write. */
  revision: number;
};

type DocumentsState = {
  byName: Record<string, DocumentState>;
  /** The documents to write, oldest change first. Only loaded documents are ever listed. */
  unsavedNames: string[];
};

const initialState: DocumentsState = { byName: {}, unsavedNames: [] };

function createDocumentState({ value, condition }: ReadResult): DocumentState {
  const status = condition === 'unreadable' ? 'unreadable' : 'loaded';
  return { value, status, isDamaged: condition === 'damaged', revision: 0 };
}

export const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    documentRead(state, { payload }: PayloadAction<ReadResult & { hasChanges: boolean }>) {
      const document = createDocumentState(payload);
      state.byName[payload.name] = document;
      if (document.status === 'loaded' && payload.hasChanges) state.unsavedNames.push(payload.name);
    },
    documentChanged(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      const { name, value } = payload;
      const { status = 'loading', isDamaged = false, revision = 0 } = state.byName[name] ?? {};
      state.byName[name] = { value, status, isDamaged, revision: revision + 1 };
      if (status === 'loaded' && !state.unsavedNames.includes(name)) state.unsavedNames.push(name);
    },
    documentCopiedAside(state, { payload }: PayloadAction<{ name: string }>) {
      const document = state.byName[payload.name];
      if (document) document.isDamaged = false;
    },
    documentSaved(state, { payload }: PayloadAction<{ name: string; revision: number }>) {
      if (state.byName[payload.name]?.revision !== payload.revision) return;
      state.unsavedNames = state.unsavedNames.filter((name) => name !== payload.name);
    },
    /** Dispatched once after a restore or a reset, with the new documents that Today needs. */
    dataReplaced(_state, { payload }: PayloadAction<ReadResult[]>) {
      const entries = payload.map((result) => [result.name, createDocumentState(result)] as const);
      return { byName: Object.fromEntries(entries), unsavedNames: [] };
    },
  },
});

export const { dataReplaced, documentChanged, documentCopiedAside, documentRead, documentSaved } =
  documentsSlice.actions;
