import * as v from 'valibot';

import {
  deduplicateRecords,
  LIST_COLLECTIONS,
  type ListCollection,
  RECORD_TYPES,
} from '../records/collections';
import { CustomFoodSchema } from '../records/customFood';
import { TimestampSchema } from '../records/fields';
import { DEFAULT_GOALS, GoalsSchema } from '../records/goals';
import { DEFAULT_PROFILE, ProfileSchema } from '../records/profile';
import { DEFAULT_REMINDER_SETTINGS, ReminderSettingsSchema } from '../records/reminderSettings';

export const BACKUP_SCHEMA_VERSION = 1;

// A backup may omit the fields below or set them to null. In storage, an absent field is damage.
const BackupProfileSchema = v.object({
  ...ProfileSchema.entries,
  energy: v.optional(ProfileSchema.entries.energy, null),
  heightCm: v.optional(ProfileSchema.entries.heightCm, null),
});

const BackupCustomFoodSchema = v.object({
  ...CustomFoodSchema.entries,
  servingLabel: v.nullish(CustomFoodSchema.entries.servingLabel, ''),
  vegetarian: v.nullish(CustomFoodSchema.entries.vegetarian, false),
  custom: v.nullish(CustomFoodSchema.entries.custom, true),
});

const BackupReminderSchema = v.object({
  ...ReminderSettingsSchema.entries,
  time: v.nullish(ReminderSettingsSchema.entries.time, DEFAULT_REMINDER_SETTINGS.time),
  quietStart: v.nullish(
    ReminderSettingsSchema.entries.quietStart,
    DEFAULT_REMINDER_SETTINGS.quietStart,
  ),
  quietEnd: v.nullish(ReminderSettingsSchema.entries.quietEnd, DEFAULT_REMINDER_SETTINGS.quietEnd),
});

/** An enrollment has no id, so two restarts of a season on one date give equal records. */
const BackupEnrollmentsSchema = v.pipe(
  v.array(RECORD_TYPES.seasonEnrollments.schema),
  v.transform((enrollments) => deduplicateRecords(enrollments, RECORD_TYPES.seasonEnrollments)),
);

export const BackupSchema = v.object({
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: TimestampSchema,
  profile: BackupProfileSchema,
  goals: GoalsSchema,
  routines: v.array(RECORD_TYPES.routines.schema),
  favorites: v.array(RECORD_TYPES.favorites.schema),
  practiceLogs: v.array(RECORD_TYPES.practiceLogs.schema),
  seasonEnrollments: BackupEnrollmentsSchema,
  customFoods: v.array(BackupCustomFoodSchema),
  mealEntries: v.array(RECORD_TYPES.mealEntries.schema),
  stepEntries: v.array(RECORD_TYPES.stepEntries.schema),
  weightEntries: v.array(RECORD_TYPES.weightEntries.schema),
  reminder: BackupReminderSchema,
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
