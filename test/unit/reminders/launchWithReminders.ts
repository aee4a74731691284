import { vi } from 'vitest';

import { initializeApp } from '@/initializeApp';
import { LAUNCH_DELAY_MS } from '@/state/reminders/listener';
import { rescheduleRequested } from '@/state/reminders/remindersSlice';
import { refreshToday } from '@/state/today';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { createStoredValues } from '../../stand-ins/createStoredValues';
import { createTestServices } from '../../stand-ins/createTestServices';
import { localeFiles } from '../../stand-ins/localeFiles';

export async function flushEffects() {
  await vi.advanceTimersByTimeAsync(0);
}

export function createReminderStorage({ enabled = true, time = '09:00' } = {}) {
  return createMemoryStorage(createStoredValues({ reminder: { enabled, time } }));
}

/** Starts the store with its reminder listener. Requires fake timers. */
export async function launchWithReminders({
  storage = createReminderStorage(),
  now = '2027-01-08T08:00Z',
  timeZone = 'UTC',
  elapsedMs = LAUNCH_DELAY_MS,
} = {}) {
  const services = createTestServices();
  const { clock, reminders } = services;
  clock.setTime(now);
  clock.setTimeZone(timeZone);
  const { dispatch, getState } = initializeApp(storage, services, localeFiles);
  await flushEffects();
  await vi.advanceTimersByTimeAsync(elapsedMs);

  return {
    clock,
    dispatch,
    getState,
    reminders,
    storage,
    /** The first `count` pending reminders, as UTC timestamps without seconds. */
    listNextReminders: (count: number) =>
      reminders.scheduledOccurrences
        .slice(0, count)
        .map(({ epochMs }) => new Date(epochMs).toISOString().replace(':00.000', '')),
    async enterForeground() {
      void dispatch(refreshToday());
      dispatch(rescheduleRequested());
      await flushEffects();
    },
  };
}
