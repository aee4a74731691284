import { Linking, Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createExpoReminders } from '@/services/reminders/expoReminders';

const notifications = vi.hoisted(() => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn(),
  cancelAllScheduledNotificationsAsync: vi.fn(),
  dismissNotificationAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
}));

vi.mock('expo-notifications', () => notifications);
vi.mock('react-native', () => ({ Linking: { openSettings: vi.fn() }, Platform: {} }));

const TEXT = { channelName: 'Daily reminder', title: 'Time to move', body: 'A few calm minutes.' };
const FRIDAY = { date: '2027-01-08', time: '09:05', epochMs: Date.parse('2027-01-08T14:05Z') };
const SATURDAY = { date: '2027-01-09', time: '09:05', epochMs: Date.parse('2027-01-09T14:05Z') };

const reminders = createExpoReminders();

function listScheduledRequests() {
  return notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  vi.resetAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('schedules calendar components with a one-based month and no time zone', async () => {
    await reminders.replaceSchedule([FRIDAY], TEXT);

    expect(listScheduledRequests()[0].trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 8,
      hour: 9,
      minute: 5,
    });
  });

  test('requests alerts and sounds but no badge', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({
      status: 'undetermined',
      canAskAgain: true,
    });
    notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await reminders.requestPermission(TEXT);

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });

  test('schedules an instant on the reminder channel', async () => {
    await reminders.replaceSchedule([FRIDAY], TEXT);

    expect(listScheduledRequests()[0].trigger).toEqual({
      type: 'date',
      date: FRIDAY.epochMs,
      channelId: 'daily-reminder',
    });
  });

  test('renames the channel after a language change', async () => {
    await reminders.replaceSchedule([FRIDAY], { ...TEXT, channelName: 'Rappel quotidien' });

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
      name: 'Rappel quotidien',
      importance: notifications.AndroidImportance.DEFAULT,
    });
  });

  test('prompts on a fresh Android 13 install, which reports denied', async () => {
    expect(await reminders.requestPermission(TEXT)).toBe(true);
  });

  test('creates the channel before it prompts', async () => {
    await reminders.requestPermission(TEXT);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
      notifications.requestPermissionsAsync,
    );
  });

  test('reports a refused prompt', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await reminders.requestPermission(TEXT)).toBe(false);
  });

  test('has no permission while notifications are switched off in system settings', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

    expect(await reminders.hasPermission()).toBe(false);
  });
});

describe.each(['ios', 'android'] as const)('on either platform (%s)', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test.each([
    { status: 'granted', canAskAgain: true, expected: true },
    { status: 'denied', canAskAgain: false, expected: false },
  ])('does not prompt once permission is $status', async ({ expected, ...permission }) => {
    notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await reminders.requestPermission(TEXT)).toBe(expected);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('schedules one notification for each date', async () => {
    await reminders.replaceSchedule([FRIDAY, SATURDAY], TEXT);

    const content = { title: TEXT.title, body: TEXT.body };
    expect(listScheduledRequests()).toMatchObject([
      { identifier: 'reminder-2027-01-08', content },
      { identifier: 'reminder-2027-01-09', content },
    ]);
  });

  test('cancels pending reminders before it schedules', async () => {
    await reminders.replaceSchedule([FRIDAY], TEXT);

    expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledBefore(
      notifications.scheduleNotificationAsync,
    );
  });

  test('only cancels when the schedule is empty', async () => {
    await reminders.replaceSchedule([], TEXT);

    expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledOnce();
    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test("dismisses a date's delivered reminder", async () => {
    await reminders.dismissDelivered('2027-01-08');

    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder-2027-01-08');
  });
});

describe('addTapListener', () => {
  const addResponseListener = notifications.addNotificationResponseReceivedListener;

  test('calls the listener on a notification response', () => {
    const listener = vi.fn();
    reminders.addTapListener(listener);

    addResponseListener.mock.lastCall?.[0]();

    expect(listener).toHaveBeenCalledOnce();
  });

  test('returns a function that removes the subscription', () => {
    const remove = vi.fn();
    addResponseListener.mockReturnValue({ remove });
    const removeListener = reminders.addTapListener(vi.fn());

    removeListener();

    expect(remove).toHaveBeenCalledOnce();
  });
});

describe('openSystemSettings', () => {
  test("opens the app's page in the system settings", async () => {
    await reminders.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledOnce();
  });
});
