import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { getCurrentDate } from '@/services/clock/clock';
import { createExpoClock } from '@/services/clock/expoClock';

const getCalendars = vi.hoisted(() => vi.fn());

vi.mock('expo-localization', () => ({ getCalendars }));

const clock = createExpoClock();

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-07T23:30Z') });
});

afterEach(() => vi.useRealTimers());

describe('createExpoClock', () => {
  test('follows a time zone change without a restart', () => {
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
    expect(getCurrentDate(clock)).toBe('2027-01-07');

    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    expect(getCurrentDate(clock)).toBe('2027-01-08');
  });

  test('keeps monotonic time when the wall clock is set back', () => {
    const startMs = clock.getMonotonicMs();

    vi.setSystemTime('2027-01-01T00:00Z');
    vi.advanceTimersByTime(1000);

    expect(clock.getMonotonicMs() - startMs).toBe(1000);
  });
});
