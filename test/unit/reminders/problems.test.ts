import { beforeEach, describe, expect, test, vi } from 'vitest';

import { selectReminderSettings } from '@/state/reminderSettings';
import { enableReminder } from '@/state/reminders/enableReminder';
import { selectReminderProblem } from '@/state/reminders/remindersSlice';

import { createReminderStorage, flushEffects, launchWithReminders } from './launchWithReminders';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('a denied permission', () => {
  async function launchWithoutPermission() {
    const app = await launchWithReminders({ storage: createReminderStorage({ enabled: false }) });
    app.reminders.isPermissionGranted = false;
    return app;
  }

  test('is not reported while the user has not asked for a reminder', async () => {
    const app = await launchWithoutPermission();

    await app.enterForeground();

    expect(selectReminderProblem(app.getState())).toBeNull();
  });

  test('leaves the reminder disabled', async () => {
    const app = await launchWithoutPermission();

    await app.dispatch(enableReminder());

    expect(selectReminderSettings(app.getState()).enabled).toBe(false);
  });

  test("stays reported when Android's prompt also causes a return to the foreground", async () => {
    const app = await launchWithoutPermission();
    vi.spyOn(app.reminders, 'replaceSchedule').mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 100)),
    );

    await app.enterForeground();
    await app.dispatch(enableReminder());
    await vi.runAllTimersAsync();

    expect(selectReminderProblem(app.getState())).toBe('permissionDenied');
  });

  test('is no longer reported after it is granted in system settings', async () => {
    const app = await launchWithoutPermission();
    await app.dispatch(enableReminder());
    await flushEffects();

    app.reminders.isPermissionGranted = true;
    await app.enterForeground();

    expect(selectReminderProblem(app.getState())).toBeNull();
  });
});

describe('a revoked permission', () => {
  async function launchAndRevokePermission() {
    const app = await launchWithReminders();
    app.reminders.isPermissionGranted = false;
    await app.enterForeground();
    return app;
  }

  test('is reported', async () => {
    const app = await launchAndRevokePermission();

    expect(selectReminderProblem(app.getState())).toBe('permissionDenied');
  });

  test('suspends the reminders until it is granted again', async () => {
    const app = await launchAndRevokePermission();
    expect(app.listNextReminders(1)).toEqual([]);

    app.reminders.isPermissionGranted = true;
    await app.enterForeground();

    expect(app.listNextReminders(1)).toEqual(['2027-01-08T09:00Z']);
  });
});

test('reports a scheduling failure until a later run succeeds', async () => {
  const app = await launchWithReminders();
  vi.spyOn(app.reminders, 'replaceSchedule').mockRejectedValueOnce(new Error('Injected failure.'));

  await app.enterForeground();
  expect(selectReminderProblem(app.getState())).toBe('schedulingFailed');

  await app.enterForeground();
  expect(selectReminderProblem(app.getState())).toBeNull();
});
