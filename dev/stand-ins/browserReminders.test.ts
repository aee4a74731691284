import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createBrowserReminders } from './browserReminders';
import { showNotificationBanner } from './notificationBanner';

const removeBanner = vi.fn();

vi.mock('./notificationBanner', () => ({
  showNotificationBanner: vi.fn(() => ({ remove: removeBanner })),
}));

const TEXT = { channelName: 'Daily reminder', title: 'Time to move', body: 'A few calm minutes.' };
const TODAY = { date: '2027-01-08', time: '09:00', epochMs: Date.parse('2027-01-08T09:00Z') };
const DAY_56 = { date: '2027-03-05', time: '09:00', epochMs: Date.parse('2027-03-05T09:00Z') };

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers({ now: new Date('2027-01-08T08:00Z') });
});

afterEach(() => vi.useRealTimers());

describe('createBrowserReminders', () => {
  test.each([TODAY, DAY_56])(
    'delivers the reminder of $date exactly when due',
    async (occurrence) => {
      await createBrowserReminders().replaceSchedule([occurrence], TEXT);

      vi.advanceTimersByTime(occurrence.epochMs - Date.now() - 1);
      expect(showNotificationBanner).not.toHaveBeenCalled();

      vi.advanceTimersByTime(1);
      expect(showNotificationBanner).toHaveBeenCalledOnce();
    },
  );

  test('does not deliver a reminder of a replaced schedule', async () => {
    const reminders = createBrowserReminders();
    await reminders.replaceSchedule([TODAY], TEXT);

    await reminders.replaceSchedule([], TEXT);
    vi.runAllTimers();

    expect(showNotificationBanner).not.toHaveBeenCalled();
  });

  test('reports a click on the banner as a tap', async () => {
    const reminders = createBrowserReminders();
    const listener = vi.fn();
    reminders.addTapListener(listener);
    await reminders.replaceSchedule([TODAY], TEXT);
    vi.runAllTimers();

    const clickBanner = vi.mocked(showNotificationBanner).mock.lastCall?.[1];
    clickBanner?.();

    expect(listener).toHaveBeenCalledOnce();
  });

  test("dismisses only the given date's banner", async () => {
    const reminders = createBrowserReminders();
    await reminders.replaceSchedule([TODAY], TEXT);
    vi.runAllTimers();

    await reminders.dismissDelivered('2027-01-07');
    expect(removeBanner).not.toHaveBeenCalled();

    await reminders.dismissDelivered(TODAY.date);
    expect(removeBanner).toHaveBeenCalledOnce();
  });

  test.each([
    [null, true],
    ['denied', false],
  ])('maps the stored permission %s to %s', async (storedValue, expected) => {
    vi.stubGlobal('localStorage', { getItem: () => storedValue });

    expect(await createBrowserReminders().requestPermission(TEXT)).toBe(expected);
  });
});
