import type * as v from 'valibot';

import { type CustomFood, CustomFoodSchema } from './customFood';
import { type Favorite, FavoriteSchema, getFavoriteSource } from './favorite';
import { type MealEntry, MealEntrySchema } from './mealEntry';
import { getSourceKey, type PracticeLog, PracticeLogSchema } from './practiceLog';
import { type Routine, RoutineSchema } from './routine';
import { type SeasonEnrollment, SeasonEnrollmentSchema } from './seasonEnrollment';
import { type StepEntry, StepEntrySchema } from './stepEntry';
import { type WeightEntry, WeightEntrySchema } from './weightEntry';

export type RecordByCollection = {
  routines: Routine;
  favorites: Favorite;
  practiceLogs: PracticeLog;
  seasonEnrollments: SeasonEnrollment;
  customFoods: CustomFood;
  mealEntries: MealEntry;
  stepEntries: StepEntry;
  weightEntries: WeightEntry;
};

export type ListCollection = keyof RecordByCollection;

export type RecordType<T> = {
  schema: v.GenericSchema<unknown, T>;
  /** Returns a key that is unique within the collection. */
  getKey(record: T): string;
};

function getId(record: { id: string }): string {
  return record.id;
}

export const RECORD_TYPES: { [C in ListCollection]: RecordType<RecordByCollection[C]> } = {
  routines: { schema: RoutineSchema, getKey: getId },
  favorites: {
    schema: FavoriteSchema,
    getKey: (favorite) => getSourceKey(getFavoriteSource(favorite)),
  },
  practiceLogs: { schema: PracticeLogSchema, getKey: getId },
  seasonEnrollments: {
    schema: SeasonEnrollmentSchema,
    getKey: ({ seasonId, startDate, status }) => `${seasonId}/${startDate}/${status}`,
  },
  customFoods: { schema: CustomFoodSchema, getKey: getId },
  mealEntries: { schema: MealEntrySchema, getKey: getId },
  stepEntries: { schema: StepEntrySchema, getKey: getId },
  weightEntries: { schema: WeightEntrySchema, getKey: (entry) => entry.date },
};

export const LIST_COLLECTIONS = Object.keys(RECORD_TYPES) as ListCollection[];

/** Keeps the last record of each key, at the index of the first. */
export function deduplicateRecords<T>(records: readonly T[], { getKey }: RecordType<T>): T[] {
  return [...new Map(records.map((record) => [getKey(record), record])).values()];
}
