import i18next from 'i18next';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { DEFAULT_REMINDER_SETTINGS } from '@/domain/records/reminderSettings';
import { resetAllData, restoreBackup } from '@/state/backup/replaceData';
import { updateGoals } from '@/state/goals';
import { endPractice } from '@/state/playerSnapshot';
import { updateProfile } from '@/state/profile';
import { updateReminderSettings } from '@/state/reminderSettings';
import { retryStorage } from '@/state/storageProblems';
import { refreshToday } from '@/state/today';

import { createReminderStorage, flushEffects, launchWithReminders } from './launchWithReminders';
import { getStorageKey } from '../../stand-ins/createStoredValues';
import { buildSnapshot } from '../../stand-ins/records';
import { createFullBackup } from '../backup/backupHarness';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('a launch', () => {
  test('makes no scheduling call during start-up', async () => {
    const app = await launchWithReminders({ elapsedMs: 0 });

    expect(app.reminders.scheduledText).toBeNull();
  });

  test('issues an unchanged schedule again', async () => {
    const { storage } = await launchWithReminders();

    const app = await launchWithReminders({ storage });

    expect(app.listNextReminders(2)).toEqual(['2027-01-08T09:00Z', '2027-01-09T09:00Z']);
  });
});

describe('unreadable reminder settings', () => {
  function launchWithUnreadableSettings() {
    const storage = createReminderStorage();
    storage.failWhen(({ key }) => key === getStorageKey('reminder'));
    return launchWithReminders({ storage });
  }

  test('leave the pending reminders untouched', async () => {
    const app = await launchWithUnreadableSettings();

    expect(app.reminders.scheduledText).toBeNull();
  });

  test('are applied once a retry reads them', async () => {
    const app = await launchWithUnreadableSettings();

    app.storage.stopFailing();
    await app.dispatch(retryStorage());
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-08T09:00Z']);
  });
});

describe('a practice', () => {
  test("that is completed cancels only today's reminder", async () => {
    const app = await launchWithReminders();

    await app.dispatch(endPractice(buildSnapshot(), 'completed'));
    await flushEffects();

    expect(app.listNextReminders(3)).toEqual([
      '2027-01-09T09:00Z',
      '2027-01-10T09:00Z',
      '2027-01-11T09:00Z',
    ]);
  });

  test("that is completed dismisses today's delivered reminder", async () => {
    const app = await launchWithReminders();

    app.clock.setTime('2027-01-08T10:00Z');
    await app.dispatch(endPractice(buildSnapshot(), 'completed'));
    await flushEffects();

    expect(app.reminders.dismissedDates).toEqual(['2027-01-08']);
  });

  test("that is partial keeps today's reminder", async () => {
    const app = await launchWithReminders();

    await app.dispatch(endPractice(buildSnapshot(), 'partial'));
    await app.enterForeground();

    expect(app.listNextReminders(1)).toEqual(['2027-01-08T09:00Z']);
  });

  test("that crosses midnight keeps the new day's reminder", async () => {
    const app = await launchWithReminders({ now: '2027-01-08T23:55Z' });

    app.clock.setTime('2027-01-09T00:07Z');
    await app.dispatch(refreshToday());
    await app.dispatch(endPractice(buildSnapshot({ startDate: '2027-01-08' }), 'completed'));
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-09T09:00Z']);
  });
});

describe('a change of time zone', () => {
  function launchInNewYork() {
    const storage = createReminderStorage({ time: '18:00' });
    return launchWithReminders({ storage, now: '2027-01-07T12:00Z', timeZone: 'America/New_York' });
  }

  test('is applied on the return to the foreground', async () => {
    const app = await launchInNewYork();

    app.clock.setTimeZone('Europe/Berlin');
    await app.enterForeground();

    expect(app.listNextReminders(1)).toEqual(['2027-01-07T17:00Z']);
  });

  test('is applied while the app stays open', async () => {
    const app = await launchInNewYork();

    app.clock.setTimeZone('Europe/Berlin');
    await app.dispatch(refreshToday());
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-07T17:00Z']);
  });
});

describe('a change of the settings', () => {
  test("moves today's pending reminder to a later time", async () => {
    const app = await launchWithReminders();

    app.dispatch(updateReminderSettings({ time: '18:00' }));
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-08T18:00Z']);
  });

  test('does not repeat a reminder that was delivered before this launch', async () => {
    const { storage } = await launchWithReminders();
    const app = await launchWithReminders({ storage, now: '2027-01-10T10:00Z' });

    app.dispatch(updateReminderSettings({ time: '18:00' }));
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-11T18:00Z']);
  });

  test('cancels every reminder when it disables them', async () => {
    const app = await launchWithReminders();

    app.dispatch(updateReminderSettings({ enabled: false }));
    await flushEffects();

    expect(app.reminders.scheduledOccurrences).toEqual([]);
  });

  test('rewrites the notification in a new language', async () => {
    const app = await launchWithReminders();
    i18next.addResource('de', 'translation', 'reminders.notification.title', 'Ein ruhiger Moment');

    app.dispatch(updateProfile({ locale: 'de' }));
    await flushEffects();

    expect(app.reminders.scheduledText?.title).toBe('Ein ruhiger Moment');
  });

  test('does not reschedule when it is unrelated to reminders', async () => {
    const app = await launchWithReminders();
    const replaceSchedule = vi.spyOn(app.reminders, 'replaceSchedule');

    app.dispatch(updateGoals({ steps: 7000 }));
    app.dispatch(updateProfile({ largeText: true }));
    await flushEffects();

    expect(replaceSchedule).not.toHaveBeenCalled();
  });
});

describe('replacing the data', () => {
  test('by a restore schedules the time in the backup', async () => {
    const app = await launchWithReminders();
    const reminder = { ...DEFAULT_REMINDER_SETTINGS, enabled: true, time: '17:30' };

    await app.dispatch(restoreBackup({ ...createFullBackup(1), practiceLogs: [], reminder }));
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-08T17:30Z']);
  });

  test("by a restore does not repeat today's delivered reminder at a later time", async () => {
    const app = await launchWithReminders();
    const reminder = { ...DEFAULT_REMINDER_SETTINGS, enabled: true, time: '17:30' };

    app.clock.setTime('2027-01-08T10:00Z');
    await app.dispatch(restoreBackup({ ...createFullBackup(1), practiceLogs: [], reminder }));
    await flushEffects();

    expect(app.listNextReminders(1)).toEqual(['2027-01-09T17:30Z']);
  });

  test('by a reset cancels every reminder', async () => {
    const app = await launchWithReminders();

    await app.dispatch(resetAllData());
    await flushEffects();

    expect(app.reminders.scheduledOccurrences).toEqual([]);
  });
});

test('merges the changes made during a slow run into one run that follows it', async () => {
  const app = await launchWithReminders();
  const events: string[] = [];
  vi.spyOn(app.reminders, 'replaceSchedule').mockImplementation(async ([occurrence]) => {
    events.push(`start ${occurrence?.time}`);
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push(`end ${occurrence?.time}`);
  });

  for (const time of ['10:00', '11:00', '12:00']) {
    app.dispatch(updateReminderSettings({ time }));
    await flushEffects();
  }
  await vi.runAllTimersAsync();

  expect(events).toEqual(['start 10:00', 'end 10:00', 'start 12:00', 'end 12:00']);
});
