import * as v from 'valibot';

import { LIST_COLLECTIONS, type ListCollection, RECORD_TYPES } from '../records/collections';
import { TimestampSchema } from '../records/fields';
import { DEFAULT_GOALS, GoalsSchema } from '../records/goals';
import { DEFAULT_PROFILE, ProfileSchema } from '../records/profile';
import { DEFAULT_REMINDER_SETTINGS, ReminderSettingsSchema } from '../records/reminderSettings';

export const BACKUP_SCHEMA_VERSION = 1;

export const BackupSchema = v.object({
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: TimestampSchema,
  profile: ProfileSchema,
  goals: GoalsSchema,
  routines: v.array(RECORD_TYPES.routines.schema),
  favorites: v.array(RECORD_TYPES.favorites.schema),
  practiceLogs: v.array(RECORD_TYPES.practiceLogs.schema),
  seasonEnrollments: v.array(RECORD_TYPES.seasonEnrollments.schema),
  customFoods: v.array(RECORD_TYPES.customFoods.schema),
  mealEntries: v.array(RECORD_TYPES.mealEntries.schema),
  stepEntries: v.array(RECORD_TYPES.stepEntries.schema),
  weightEntries: v.array(RECORD_TYPES.weightEntries.schema),
  reminder: ReminderSettingsSchema,
});

export type Backup = v.InferOutput<typeof BackupSchema>;

/** Every collection that a backup holds. */
export type BackupData = Omit<Backup, 'schemaVersion' | 'exportedAt'>;

export type BackupCollection = keyof BackupData;

export const EMPTY_BACKUP_DATA: BackupData = {
  profile: DEFAULT_PROFILE,
  goals: DEFAULT_GOALS,
  routines: [],
  favorites: [],
  practiceLogs: [],
  seasonEnrollments: [],
  customFoods: [],
  mealEntries: [],
  stepEntries: [],
  weightEntries: [],
  reminder: DEFAULT_REMINDER_SETTINGS,
};

export const BACKUP_COLLECTIONS = Object.keys(EMPTY_BACKUP_DATA) as BackupCollection[];

export type BackupSummary = { exportedAt: string; recordCounts: Record<ListCollection, number> };

export function summarizeBackup(backup: Backup): BackupSummary {
  const counts = LIST_COLLECTIONS.map((collection) => [collection, backup[collection].length]);
  return { exportedAt: backup.exportedAt, recordCounts: Object.fromEntries(counts) };
}
