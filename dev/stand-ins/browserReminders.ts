import type { LocalDate } from '@/domain/time/localDate';
import type { ReminderOccurrence, Reminders, ReminderText } from '@/services/reminders/reminders';

import { showNotificationBanner } from './notificationBanner';

const PERMISSION_STORAGE_KEY = 'dev.notificationPermission';

// A longer delay overflows setTimeout's 32-bit argument and fires immediately.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) !== 'denied';
}

/** Delivers reminders as a banner while the page is open. A new banner replaces the previous one. */
export function createBrowserReminders(): Reminders {
  const tapListeners = new Set<() => void>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let delivered: { date: LocalDate; banner: HTMLElement } | undefined;

  function deliverReminder(date: LocalDate, text: ReminderText): void {
    delivered?.banner.remove();
    const banner = showNotificationBanner(text, () => {
      banner.remove();
      tapListeners.forEach((listener) => listener());
    });
    delivered = { date, banner };
  }

  /** `occurrences` must be in chronological order. */
  function scheduleNext(occurrences: readonly ReminderOccurrence[], text: ReminderText): void {
    const [next] = occurrences;
    if (!next) return;

    timeoutId = setTimeout(
      () => {
        const dueOccurrences = occurrences.filter(({ epochMs }) => epochMs <= Date.now());
        dueOccurrences.forEach(({ date }) => deliverReminder(date, text));
        scheduleNext(occurrences.slice(dueOccurrences.length), text);
      },
      Math.min(next.epochMs - Date.now(), MAX_TIMEOUT_MS),
    );
  }

  return {
    hasPermission,
    requestPermission: hasPermission,
    // A page cannot open system settings, so this grants the permission directly.
    openSystemSettings: async () => localStorage.removeItem(PERMISSION_STORAGE_KEY),

    async replaceSchedule(occurrences, text) {
      clearTimeout(timeoutId);
      scheduleNext(
        occurrences.toSorted((first, second) => first.epochMs - second.epochMs),
        text,
      );
    },

    async dismissDelivered(date) {
      if (delivered?.date === date) delivered.banner.remove();
    },

    addTapListener(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
}
