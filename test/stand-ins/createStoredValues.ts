import { EMPTY_BACKUP_DATA } from '@/domain/backup/backup';
import { DEFAULT_GOALS, type Goals } from '@/domain/records/goals';
import { DEFAULT_PROFILE, type Profile } from '@/domain/records/profile';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '@/domain/records/reminderSettings';
import { serializeDocuments, type StoredData } from '@/storage/serializeDocuments';
import { COMPLETION_MARKER, FIRST_GENERATION, formatKey } from '@/storage/storageKeys';

export type PartialStoredData = Partial<Omit<StoredData, 'profile' | 'goals' | 'reminder'>> & {
  profile?: Partial<Profile>;
  goals?: Partial<Goals>;
  reminder?: Partial<ReminderSettings>;
};

/** The key of a document, such as `mealEntries/2027-01`, before any restore or reset. */
export function getStorageKey(documentName: string) {
  return formatKey(FIRST_GENERATION, documentName);
}

/** Returns the storage keys and values that hold `data`. The default profile is onboarded. */
export function createStoredValues(data: PartialStoredData = {}): Record<string, string> {
  const jsonByName = serializeDocuments({
    ...EMPTY_BACKUP_DATA,
    ...data,
    profile: {
      ...DEFAULT_PROFILE,
      disclaimerAccepted: true,
      onboardingDone: true,
      ...data.profile,
    },
    goals: { ...DEFAULT_GOALS, ...data.goals },
    reminder: { ...DEFAULT_REMINDER_SETTINGS, ...data.reminder },
  });
  jsonByName.set(COMPLETION_MARKER.name, COMPLETION_MARKER.value);
  return Object.fromEntries([...jsonByName].map(([name, json]) => [getStorageKey(name), json]));
}
