import type { Backup } from '@/domain/backup/backup';
import { DOCUMENTS } from '@/storage/documents';
import { readDocument } from '@/storage/readDocument';
import { serializeDocuments } from '@/storage/serializeDocuments';

import { dataReplaced } from '../persistence/documentsSlice';
import { selectDocument } from '../persistence/selectors';
import { listTodayDocuments, refreshToday, selectToday } from '../today';
import type { AppThunk } from '../types';

/** After `failed`, storage and the state hold the old data, unchanged. */
export type ReplaceResult = { status: 'replaced' | 'failed' };

function replaceData(jsonByName: ReadonlyMap<string, string>): AppThunk<Promise<ReplaceResult>> {
  return async (dispatch, getState, { persistence, services }) => {
    const regionalSettings = services.device.getRegionalSettings();
    // Storage and the state switch in one task, so no old change can reach the new generation.
    const result = await persistence.runExclusive(async (storage): Promise<ReplaceResult> => {
      try {
        await storage.replaceAll(jsonByName);
      } catch {
        return { status: 'failed' };
      }
      const documents = listTodayDocuments(selectToday(getState()));
      const readResults = await Promise.all(
        documents.map((document) => readDocument(storage, document, regionalSettings)),
      );
      persistence.deferredChanges.clear();
      dispatch(dataReplaced(readResults));
      return { status: 'replaced' };
    });
    await dispatch(refreshToday());
    return result;
  };
}

/** Replaces all data with that of `backup`, which comes from `pickBackup`. */
export function restoreBackup(backup: Backup): AppThunk<Promise<ReplaceResult>> {
  return async (dispatch, getState, { services }) => {
    const jsonByName = serializeDocuments({
      ...backup,
      lastExportedAt: backup.exportedAt,
      // Kept, so that a reminder delivered today is not repeated at the backup's time.
      reminderSchedule: selectDocument(getState(), DOCUMENTS.reminderSchedule),
    });
    const result = await dispatch(replaceData(jsonByName));
    if (result.status === 'replaced') services.usage.track('backupRestored');
    return result;
  };
}

/** Deletes all data, which returns the app to its first launch. */
export function resetAllData(): AppThunk<Promise<ReplaceResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await dispatch(replaceData(new Map()));
    if (result.status === 'replaced') services.files.deleteSharedFile();
    return result;
  };
}
