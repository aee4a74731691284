import * as v from 'valibot';

import {
  type Backup,
  BACKUP_COLLECTIONS,
  BACKUP_SCHEMA_VERSION,
  type BackupCollection,
  BackupSchema,
} from './backup';
import { isTruncatedJsonObject } from './isTruncatedJsonObject';
import {
  LIST_COLLECTIONS,
  type ListCollection,
  RECORD_TYPES,
  type RecordType,
} from '../records/collections';

export const MAX_BACKUP_BYTES = 50_000_000;

export type BackupProblem =
  | { reason: 'unreadable' | 'tooLarge' | 'notJson' | 'truncated' | 'wrongShape' | 'newerVersion' }
  | {
      reason: 'invalidValue' | 'duplicateRecords' | 'tooManyRecords';
      collection: BackupCollection;
    };

export type InvalidBackup = { status: 'invalid' } & BackupProblem;

export type ParsedBackup = { status: 'valid'; backup: Backup } | InvalidBackup;

const NewerBackupSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.gtValue(BACKUP_SCHEMA_VERSION)),
});

/** An issue inside a collection is an invalid value. Any other issue is a wrong shape. */
function describeIssue(issue: v.BaseIssue<unknown>): BackupProblem {
  const [topLevelItem, nestedItem] = issue.path ?? [];
  const collection = BACKUP_COLLECTIONS.find((name) => name === topLevelItem?.key);
  return collection && nestedItem
    ? { reason: 'invalidValue', collection }
    : { reason: 'wrongShape' };
}

function hasDuplicateRecords(backup: Backup, collection: ListCollection): boolean {
  const recordType: RecordType<unknown> = RECORD_TYPES[collection];
  const records = backup[collection];
  const keys = records.map(recordType.getKey);
  const ids = records.flatMap((record) => ('id' in record ? [record.id] : []));
  return new Set(keys).size < keys.length || new Set(ids).size < ids.length;
}

function validateBackup(input: unknown): ParsedBackup {
  if (v.is(NewerBackupSchema, input)) return { status: 'invalid', reason: 'newerVersion' };

  const result = v.safeParse(BackupSchema, input, { abortEarly: true });
  if (!result.success) return { status: 'invalid', ...describeIssue(result.issues[0]) };
  const backup = result.output;

  const collection = LIST_COLLECTIONS.find((name) => hasDuplicateRecords(backup, name));
  if (collection) return { status: 'invalid', reason: 'duplicateRecords', collection };

  if (backup.seasonEnrollments.filter(({ status }) => status === 'active').length > 1) {
    return { status: 'invalid', reason: 'invalidValue', collection: 'seasonEnrollments' };
  }
  return { status: 'valid', backup };
}

/** Parses the UTF-8 `bytes` of a backup file. Never throws. */
export function parseBackup(bytes: Uint8Array): ParsedBackup {
  let text = '';
  let input: unknown;
  try {
    // `fatal` rejects another encoding, which would garble names. `stream` lets a file that ends
    // inside a character reach the truncation check. The decoder drops a byte order mark.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    input = JSON.parse(text);
  } catch {
    return { status: 'invalid', reason: isTruncatedJsonObject(text) ? 'truncated' : 'notJson' };
  }
  return validateBackup(input);
}
