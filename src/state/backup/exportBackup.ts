import {
  BACKUP_COLLECTIONS,
  BACKUP_SCHEMA_VERSION,
  type BackupCollection,
} from '@/domain/backup/backup';
import { getCurrentDate, getCurrentTimestamp } from '@/services/clock/clock';
import { DOCUMENTS, findDocuments, getCollection } from '@/storage/documents';
import { readDocument, type ReadResult } from '@/storage/readDocument';

import { changeDocument } from '../persistence/changeDocument';
import { applyDeferredChanges } from '../persistence/persistence';
import { selectDocument } from '../persistence/selectors';
import type { AppThunk, RootState } from '../types';

export type ExportResult =
  /** The share sheet opened. Whether the user saved the file is unknown. */
  | { status: 'shared' }
  /** Nothing was shared, because parts of `missingCollections` are unreadable or damaged. */
  | { status: 'incomplete'; missingCollections: BackupCollection[] }
  | { status: 'failed' };

export function selectLastExportedAt(state: RootState): string | null {
  return selectDocument(state, DOCUMENTS.lastExportedAt);
}

/** Reads every stored document, with pages in month order, plus the changes not yet stored. */
function readAllDocuments(): AppThunk<Promise<ReadResult[]>> {
  return (_dispatch, getState, { persistence, services }) =>
    persistence.runExclusive(async (storage) => {
      const storedNames = await storage.listNames();
      const { byName } = getState().documents;
      const names = new Set([...Object.keys(DOCUMENTS), ...storedNames, ...Object.keys(byName)]);
      const regionalSettings = services.device.getRegionalSettings();

      return Promise.all(
        findDocuments([...names].sort()).map(async (document): Promise<ReadResult> => {
          const { name } = document;
          const cached = byName[name];
          // A loaded document equals the stored one, or is newer because its write failed.
          if (cached?.status === 'loaded') {
            return {
              name,
              value: cached.value,
              condition: cached.isDamaged ? 'damaged' : 'intact',
            };
          }
          const result = await readDocument(storage, document, regionalSettings);
          return { ...result, value: applyDeferredChanges(persistence, name, result.value) };
        }),
      );
    });
}

function filterByCollection(results: ReadResult[], collection: BackupCollection): ReadResult[] {
  return results.filter(({ name }) => getCollection(name) === collection);
}

function serializeBackup(results: ReadResult[], exportedAt: string): string {
  const entries = BACKUP_COLLECTIONS.map((collection) => {
    const values = filterByCollection(results, collection).map(({ value }) => value);
    return [collection, collection in DOCUMENTS ? values[0] : values.flat()];
  });
  return JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    ...Object.fromEntries(entries),
  });
}

/** Shares a backup file. One that lacks data is shared only with `allowIncomplete`. Never rejects. */
export function exportBackup({ allowIncomplete = false } = {}): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _getState, { services: { clock, files, usage } }) => {
    try {
      const results = await dispatch(readAllDocuments());
      const missingCollections = BACKUP_COLLECTIONS.filter((collection) =>
        filterByCollection(results, collection).some(({ condition }) => condition !== 'intact'),
      );
      if (missingCollections.length > 0 && !allowIncomplete) {
        return { status: 'incomplete', missingCollections };
      }

      const exportedAt = getCurrentTimestamp(clock);
      const fileName = `quiet-crane-backup-${getCurrentDate(clock)}.json`;
      await files.shareJsonFile(fileName, serializeBackup(results, exportedAt));
      dispatch(changeDocument(DOCUMENTS.lastExportedAt, () => exportedAt));
      usage.track('backupExported');
      return { status: 'shared' };
    } catch {
      return { status: 'failed' };
    }
  };
}
