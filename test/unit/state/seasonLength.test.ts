import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { getSeasonDayNumber } from '@/domain/seasons/enrollments';
import { joinSeason, selectActiveEnrollment } from '@/state/seasonEnrollments';
import { refreshToday, selectToday } from '@/state/today';

import { createTestServices } from '../../stand-ins/createTestServices';
import { launchStore } from '../../stand-ins/launchStore';

const HOUR_MS = 3_600_000;
/** Visits every date for 35 days. A negative shift sets the clock back. */
const CLOCK_SHIFT_HOURS = Array.from({ length: 70 }, () => [18, -6]).flat();

const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const startArbitrary = fc
  .integer({ min: 0, max: 365 * 24 })
  .map((hourCount) => new Date(Date.UTC(2027, 0, 1, hourCount)).toISOString());

/** Joins a season at `startTimestamp`. Returns its day number on each date on which it is active. */
async function listDayNumbers(startTimestamp: string, timeZone: string) {
  const services = createTestServices();
  services.clock.setTime(startTimestamp);
  services.clock.setTimeZone(timeZone);
  const { dispatch, getState } = await launchStore({}, services);
  dispatch(joinSeason('balance'));

  const dayNumberByDate = new Map<string, number>();
  for (const shiftHours of CLOCK_SHIFT_HOURS) {
    const today = selectToday(getState());
    const enrollment = selectActiveEnrollment(getState());
    if (enrollment) dayNumberByDate.set(today, getSeasonDayNumber(enrollment, today));
    const nextEpochMs = services.clock.getEpochMs() + shiftHours * HOUR_MS;
    services.clock.setTime(new Date(nextEpochMs).toISOString());
    await dispatch(refreshToday());
  }
  return [...dayNumberByDate.values()];
}

afterEach(() => vi.unstubAllEnvs());

test('a season lasts 28 calendar days in any time zone and across clock changes', async () => {
  const expectedDayNumbers = Array.from({ length: 28 }, (_, index) => index + 1);

  await fc.assert(
    fc.asyncProperty(
      startArbitrary,
      timeZoneArbitrary,
      timeZoneArbitrary,
      async (startTimestamp, timeZone, launchTimeZone) => {
        // On a phone, `Date` keeps the zone in which the app was launched.
        vi.stubEnv('TZ', launchTimeZone);

        expect(await listDayNumbers(startTimestamp, timeZone)).toEqual(expectedDayNumbers);
      },
    ),
    { numRuns: 40, examples: [['2027-03-01T12:00Z', 'America/New_York', 'America/New_York']] },
  );
});
