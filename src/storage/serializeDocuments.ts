import type { BackupData } from '@/domain/backup/backup';
import type { PlayerState } from '@/domain/records/playerState';
import type { ReminderSchedule } from '@/domain/records/reminderSchedule';
import { getYearMonth } from '@/domain/time/localDate';

import { DOCUMENTS, getPageName, PAGED_COLLECTIONS } from './documents';

export type StoredData = BackupData & {
  playerState?: PlayerState;
  lastExportedAt?: string;
  reminderSchedule?: ReminderSchedule;
};

function splitIntoPages(data: BackupData): Map<string, unknown[]> {
  const pages = new Map<string, unknown[]>();
  for (const collection of PAGED_COLLECTIONS) {
    for (const record of data[collection]) {
      const name = getPageName(collection, getYearMonth(record.date));
      const page = pages.get(name) ?? [];
      page.push(record);
      pages.set(name, page);
    }
  }
  return pages;
}

/** Returns the JSON of each document that holds a part of `data`, by document name. */
export function serializeDocuments(data: StoredData): Map<string, string> {
  const unpagedEntries = Object.entries(data).filter(([name, value]) => name in DOCUMENTS && value);
  const entries = [...unpagedEntries, ...splitIntoPages(data)];
  return new Map(entries.map(([name, value]) => [name, JSON.stringify(value)]));
}
