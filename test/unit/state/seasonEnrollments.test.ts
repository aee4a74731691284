import { describe, expect, test } from 'vitest';

import { endPractice } from '@/state/playerSnapshot';
import {
  joinSeason,
  leaveSeason,
  selectActiveEnrollment,
  selectSeasonEnrollments,
} from '@/state/seasonEnrollments';
import { refreshToday } from '@/state/today';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { createStoredValues } from '../../stand-ins/createStoredValues';
import { launchStore, launchStoreOn, type TestStore } from '../../stand-ins/launchStore';
import { buildEnrollment, buildPracticeLog, buildSnapshot, TODAY } from '../../stand-ins/records';

function getEnrollments(store: TestStore) {
  return selectSeasonEnrollments(store.getState());
}

describe('joining and leaving', () => {
  test('joining leaves the active season', async () => {
    const store = await launchStore({ seasonEnrollments: [buildEnrollment()] });

    store.dispatch(joinSeason('bloom'));

    expect(getEnrollments(store)).toEqual([
      buildEnrollment({ status: 'left' }),
      buildEnrollment({ seasonId: 'bloom', startDate: TODAY }),
    ]);
  });

  test('restarting on the start date keeps one enrollment', async () => {
    const store = await launchStore();

    store.dispatch(joinSeason('balance'));
    store.dispatch(joinSeason('balance'));

    expect(getEnrollments(store)).toEqual([buildEnrollment({ startDate: TODAY })]);
  });

  test('joining counts a practice made earlier that day', async () => {
    const store = await launchStore({ practiceLogs: [buildPracticeLog()] });

    store.dispatch(joinSeason('bloom'));

    expect(getEnrollments(store)).toMatchObject([{ practicedDates: [TODAY] }]);
  });

  test('a season that was left counts no later practice', async () => {
    const store = await launchStore({ seasonEnrollments: [buildEnrollment()] });

    store.dispatch(leaveSeason());
    await store.dispatch(endPractice(buildSnapshot(), 'completed'));

    expect(getEnrollments(store)).toEqual([buildEnrollment({ status: 'left' })]);
  });
});

describe('practiced dates', () => {
  test('count two practices on one date once', async () => {
    const store = await launchStore({ seasonEnrollments: [buildEnrollment()] });

    await store.dispatch(endPractice(buildSnapshot({ logId: 'first' }), 'partial'));
    await store.dispatch(endPractice(buildSnapshot({ logId: 'second' }), 'completed'));

    expect(getEnrollments(store)).toMatchObject([{ practicedDates: [TODAY] }]);
  });

  test('are completed at launch from the logs within the season', async () => {
    const store = await launchStore({
      seasonEnrollments: [buildEnrollment({ startDate: '2026-12-20' })],
      practiceLogs: ['2026-12-19', '2026-12-20', TODAY].map((date) =>
        buildPracticeLog({ id: date, date }),
      ),
    });

    expect(getEnrollments(store)).toMatchObject([{ practicedDates: ['2026-12-20', TODAY] }]);
  });

  test('include a practice that starts on day 28 and ends after midnight', async () => {
    const store = await launchStore({
      seasonEnrollments: [buildEnrollment({ startDate: '2026-12-12' })],
    });
    store.services.clock.setTime('2027-01-09T00:07:00Z');
    await store.dispatch(refreshToday());

    await store.dispatch(endPractice(buildSnapshot({ startDate: TODAY }), 'completed'));

    expect(getEnrollments(store)).toMatchObject([{ status: 'finished', practicedDates: [TODAY] }]);
  });
});

describe('the end of a season', () => {
  test.each([
    [28, 'active', '2026-12-12'],
    [29, 'finished', '2026-12-11'],
  ])('on day %i the season is %s', async (_dayNumber, status, startDate) => {
    const store = await launchStore({ seasonEnrollments: [buildEnrollment({ startDate })] });

    expect(getEnrollments(store)).toMatchObject([{ status }]);
  });

  function launchAfterEndWithUnreadableLogs() {
    const storage = createMemoryStorage(
      createStoredValues({
        seasonEnrollments: [buildEnrollment({ startDate: '2026-11-01' })],
        practiceLogs: [buildPracticeLog({ date: '2026-11-28' })],
      }),
    );
    storage.failWhen(({ key }) => key.endsWith('practiceLogs/2026-11'));
    return launchStoreOn(storage);
  }

  test('is shown even while its logs are unreadable', async () => {
    const store = await launchAfterEndWithUnreadableLogs();

    expect(selectActiveEnrollment(store.getState())).toBeUndefined();
  });

  test('is stored with every date once its logs are readable', async () => {
    const store = await launchAfterEndWithUnreadableLogs();

    store.storage.stopFailing();
    await store.dispatch(refreshToday());

    expect(getEnrollments(store)).toMatchObject([
      { status: 'finished', practicedDates: ['2026-11-28'] },
    ]);
  });
});
