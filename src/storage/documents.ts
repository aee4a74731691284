import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { LANGUAGES } from '@/domain/localization/language';
import { RECORD_TYPES, type RecordByCollection } from '@/domain/records/collections';
import { TimestampSchema } from '@/domain/records/fields';
import { DEFAULT_GOALS, GoalsSchema } from '@/domain/records/goals';
import { PlayerStateSchema } from '@/domain/records/playerState';
import { DEFAULT_PROFILE, type Profile, ProfileSchema } from '@/domain/records/profile';
import { EMPTY_REMINDER_SCHEDULE, ReminderScheduleSchema } from '@/domain/records/reminderSchedule';
import {
  DEFAULT_REMINDER_SETTINGS,
  ReminderSettingsSchema,
} from '@/domain/records/reminderSettings';
import { getYearMonth, type YearMonth } from '@/domain/time/localDate';
import type { RegionalSettings } from '@/services/device/device';

import {
  defineListDocument,
  defineObjectDocument,
  defineOptionalDocument,
  type DocumentDefinition,
  type ListDocument,
  type ObjectDocument,
  recoverFields,
} from './documentDefinition';

function createInitialProfile({ language, units }: RegionalSettings): Profile {
  return { ...DEFAULT_PROFILE, locale: language, units };
}

const profileDocument: ObjectDocument<Profile> = {
  name: 'profile',
  schema: ProfileSchema,
  defaultValue: DEFAULT_PROFILE,
  createInitialValue: createInitialProfile,
  // Only an absent profile means a new user: a damaged or unreadable one skips onboarding.
  recoverValue: (input, regionalSettings) =>
    recoverFields(ProfileSchema, input, {
      ...createInitialProfile(regionalSettings),
      disclaimerAccepted: true,
      onboardingDone: true,
    }),
};

/** The collections that are stored as one document each. */
export const DOCUMENTS = {
  profile: profileDocument,
  goals: defineObjectDocument('goals', GoalsSchema, DEFAULT_GOALS),
  reminder: defineObjectDocument('reminder', ReminderSettingsSchema, DEFAULT_REMINDER_SETTINGS),
  reminderSchedule: defineObjectDocument(
    'reminderSchedule',
    ReminderScheduleSchema,
    EMPTY_REMINDER_SCHEDULE,
  ),
  routines: defineListDocument('routines', RECORD_TYPES.routines),
  favorites: defineListDocument('favorites', RECORD_TYPES.favorites),
  seasonEnrollments: defineListDocument('seasonEnrollments', RECORD_TYPES.seasonEnrollments),
  customFoods: defineListDocument('customFoods', RECORD_TYPES.customFoods),
  weightEntries: defineListDocument('weightEntries', RECORD_TYPES.weightEntries),
  playerState: defineOptionalDocument('playerState', PlayerStateSchema),
  lastExportedAt: defineOptionalDocument('lastExportedAt', TimestampSchema),
  deviceLanguage: defineOptionalDocument('deviceLanguage', v.picklist(LANGUAGES)),
};

/** The collections that are stored as one page per month. */
export const PAGED_COLLECTIONS = ['practiceLogs', 'mealEntries', 'stepEntries'] as const;

export type PagedCollection = (typeof PAGED_COLLECTIONS)[number];

export type StoredCollection = keyof typeof DOCUMENTS | PagedCollection;

export function getPageName(collection: PagedCollection, month: YearMonth): string {
  return `${collection}/${month}`;
}

export function getCollection(documentName: string): StoredCollection {
  return documentName.split('/')[0] as StoredCollection;
}

function definePage<C extends PagedCollection>(
  collection: C,
  month: YearMonth,
): ListDocument<RecordByCollection[C]> {
  const { schema, getKey } = RECORD_TYPES[collection];
  const isInMonth = (record: RecordByCollection[C]): boolean => getYearMonth(record.date) === month;
  return defineListDocument(getPageName(collection, month), {
    schema: v.pipe(schema, v.check(isInMonth)),
    getKey,
  });
}

/** Memoized, because selectors call it after every action and a definition builds a schema. */
export const getPage = weakMapMemoize(definePage);

/** Ignores the names that denote no document, such as those of set-aside copies. */
export function findDocuments(names: readonly string[]): DocumentDefinition[] {
  return names.flatMap((name): DocumentDefinition[] => {
    const [prefix, month] = name.split('/');
    const pagedCollection = PAGED_COLLECTIONS.find((collection) => collection === prefix);
    if (pagedCollection && month) return [getPage(pagedCollection, month)];
    return Object.values(DOCUMENTS).filter((document) => document.name === name);
  });
}
