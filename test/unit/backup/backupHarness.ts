import assert from 'node:assert';

import type { Backup, BackupData } from '@/domain/backup/backup';
import { exportBackup } from '@/state/backup/exportBackup';
import { pickBackup } from '@/state/backup/pickBackup';
import { restoreBackup } from '@/state/backup/replaceData';

import { createSampleBackup } from '../../../dev/sampleHistory';
import { createPickedFile } from '../../stand-ins/createTestServices';
import type { TestStore } from '../../stand-ins/launchStore';
import { TODAY } from '../../stand-ins/records';

/** Fills every collection. The default length spans two months. */
export function createFullBackup(seed: number, dayCount = 12) {
  return createSampleBackup({ seed, endDate: TODAY, dayCount, mealEntriesPerDay: 2 });
}

export function omitMetadata({ schemaVersion, exportedAt, ...data }: Backup): BackupData {
  return data;
}

export async function exportJson(store: TestStore) {
  await store.dispatch(exportBackup({ allowIncomplete: true }));
  const sharedFile = store.services.files.sharedFiles.pop();
  assert(sharedFile, 'exportBackup shared no file.');
  return sharedFile.json;
}

export async function exportData(store: TestStore) {
  return omitMetadata(JSON.parse(await exportJson(store)));
}

export function pickContent(store: TestStore, content: string | Uint8Array) {
  store.services.files.fileToPick = createPickedFile(content);
  return store.dispatch(pickBackup());
}

/** Picks a file with `content` and restores it if it is valid. */
export async function restoreContent(store: TestStore, content: string | Uint8Array) {
  const result = await pickContent(store, content);
  return result.status === 'valid' ? store.dispatch(restoreBackup(result.backup)) : result;
}
