import * as v from 'valibot';

import { deduplicateRecords } from '@/domain/records/collections';
import type {
  DocumentDefinition,
  ListDocument,
  ObjectDocument,
} from '@/storage/documentDefinition';

import { documentChanged } from './documentsSlice';
import { loadDocuments } from './loadDocuments';
import type { DocumentChange } from './persistence';
import { selectDocument, selectIsLoaded } from './selectors';
import type { AppThunk } from '../types';

/**
 * Applies `change` to the state at once; a listener then saves it. If `document` is not loaded,
 * nothing is written: `change` is deferred and applied again to the stored value once that is read.
 */
export function changeDocument<T>(
  document: DocumentDefinition<T>,
  change: DocumentChange<T>,
): AppThunk {
  return (dispatch, getState, { persistence: { deferredChanges } }) => {
    const { name } = document;
    const previousValue = selectDocument(getState(), document);
    const value = change(previousValue);
    if (!selectIsLoaded(getState(), name)) {
      deferredChanges.set(name, [...(deferredChanges.get(name) ?? []), change as DocumentChange]);
      void dispatch(loadDocuments([document]));
    }
    if (value !== previousValue) dispatch(documentChanged({ name, value }));
  };
}

/** Throws, and changes nothing, if a value in `fields` is invalid. */
export function updateFields<T>(document: ObjectDocument<T>, fields: Partial<T>): AppThunk {
  return changeDocument(document, (value) => v.parse(document.schema, { ...value, ...fields }));
}

/** Adds `record`, or replaces the one with its key. Throws, and changes nothing, if it is invalid. */
export function saveRecord<T>(document: ListDocument<T>, record: T): AppThunk<T> {
  return (dispatch) => {
    const { recordType } = document;
    const validRecord = v.parse(recordType.schema, record);
    dispatch(
      changeDocument(document, (records) =>
        deduplicateRecords([...records, validRecord], recordType),
      ),
    );
    return validRecord;
  };
}

export function deleteRecord<T>(document: ListDocument<T>, key: string): AppThunk {
  return changeDocument(document, (records) => {
    const remaining = records.filter((record) => document.recordType.getKey(record) !== key);
    return remaining.length < records.length ? remaining : records;
  });
}
