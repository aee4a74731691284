import {
  type Backup,
  BACKUP_COLLECTIONS,
  type BackupCollection,
  type BackupSummary,
  summarizeBackup,
} from '@/domain/backup/backup';
import { type InvalidBackup, MAX_BACKUP_BYTES, parseBackup } from '@/domain/backup/parseBackup';
import type { PickedFile } from '@/services/files/files';
import { isOversized } from '@/storage/documentStorage';
import { getCollection } from '@/storage/documents';
import { serializeDocuments } from '@/storage/serializeDocuments';

import type { AppThunk } from '../types';

export type PickResult =
  | { status: 'valid'; backup: Backup; summary: BackupSummary }
  | InvalidBackup
  | { status: 'canceled' };

function findOversizedCollection(backup: Backup): BackupCollection | undefined {
  const oversizedCollections = [...serializeDocuments(backup)]
    .filter(([, json]) => isOversized(json))
    .map(([name]) => getCollection(name));
  return BACKUP_COLLECTIONS.find((collection) => oversizedCollections.includes(collection));
}

async function validateFile(file: PickedFile): Promise<PickResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { status: 'invalid', reason: 'tooLarge' };

  const result = parseBackup(await file.readBytes());
  if (result.status === 'invalid') return result;

  const collection = findOversizedCollection(result.backup);
  if (collection) return { status: 'invalid', reason: 'tooManyRecords', collection };
  return { ...result, summary: summarizeBackup(result.backup) };
}

/** Lets the user pick a file and validates it. Changes no data and never rejects. */
export function pickBackup(): AppThunk<Promise<PickResult>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const file = await services.files.pickFile();
      if (!file) return { status: 'canceled' };
      return await validateFile(file).finally(() => file.dispose());
    } catch {
      return { status: 'invalid', reason: 'unreadable' };
    }
  };
}
