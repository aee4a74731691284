import type { LocalDate } from '@/domain/time/localDate';
import type { LocalDateTime } from '@/domain/time/timeZone';

export type ReminderText = { channelName: string; title: string; body: string };

export type ReminderOccurrence = LocalDateTime & { epochMs: number };

export type Reminders = {
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it. Resolves to whether permission is granted. */
  requestPermission(text: ReminderText): Promise<boolean>;
  /** Opens the system page on which the user can grant a denied permission. */
  openSystemSettings(): Promise<void>;
  /** Cancels every pending reminder, then schedules one for each of `occurrences`. */
  replaceSchedule(occurrences: readonly ReminderOccurrence[], text: ReminderText): Promise<void>;
  dismissDelivered(date: LocalDate): Promise<void>;
  /** Returns a function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
};
