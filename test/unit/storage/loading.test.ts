import { describe, expect, test } from 'vitest';

import { addMealEntries, selectMealEntriesByDate } from '@/state/mealEntries';
import { loadDocuments } from '@/state/persistence/loadDocuments';
import { selectProfile } from '@/state/profile';
import { addStepEntry } from '@/state/stepEntries';
import { refreshToday, selectToday } from '@/state/today';
import { getPage } from '@/storage/documents';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { getStorageKey } from '../../stand-ins/createStoredValues';
import { createTestServices } from '../../stand-ins/createTestServices';
import { launchStore, launchStoreOn, type TestStore } from '../../stand-ins/launchStore';
import { buildMealEntries, buildMealEntry, TODAY } from '../../stand-ins/records';
import { createFullBackup } from '../backup/backupHarness';

const MARCH_PAGE = getPage('mealEntries', '2026-03');

function listOperationKeys({ storage }: TestStore, method: string) {
  return storage.operations
    .filter((operation) => operation.method === method)
    .map(({ key }) => key);
}

describe('start-up', () => {
  test('takes language and units from the device on a fresh install', async () => {
    const services = createTestServices();
    services.device.regionalSettings = { language: 'es', units: 'imperial', uses24HourClock: null };

    const store = await launchStoreOn(createMemoryStorage(), services);

    expect(selectProfile(store.getState())).toMatchObject({
      locale: 'es',
      units: 'imperial',
      onboardingDone: false,
    });
  });

  test('reads the same keys for three years of history as for two months', async () => {
    const shortStore = await launchStore(createFullBackup(1, 60));
    const longStore = await launchStore(createFullBackup(1, 1096));

    expect(listOperationKeys(longStore, 'get')).toEqual(listOperationKeys(shortStore, 'get'));
  });

  test.each(['weightEntries', 'customFoods'])('does not read %s', async (name) => {
    const store = await launchStore(createFullBackup(1));

    expect(listOperationKeys(store, 'get')).not.toContain(getStorageKey(name));
  });
});

describe('pages', () => {
  test('logging several entries writes their page once and nothing else', async () => {
    const store = await launchStore(createFullBackup(1, 60));

    store.dispatch(addMealEntries(buildMealEntries(3)));
    await store.waitForWrites();

    expect(listOperationKeys(store, 'set')).toEqual([getStorageKey('mealEntries/2027-01')]);
  });

  test('overlapping requests read a page once', async () => {
    const store = await launchStore();
    store.storage.operations.length = 0;

    await Promise.all([1, 2].map(() => store.dispatch(loadDocuments([MARCH_PAGE]))));

    expect(listOperationKeys(store, 'get')).toEqual([getStorageKey('mealEntries/2026-03')]);
  });

  test('a change made during a read is merged with the stored records', async () => {
    const date = '2026-03-05';
    const store = await launchStore({ mealEntries: buildMealEntries(2, date) });

    const loading = store.dispatch(loadDocuments([MARCH_PAGE, MARCH_PAGE]));
    store.dispatch(addMealEntries([buildMealEntry({ date })]));
    await loading;

    expect(selectMealEntriesByDate(store.getState(), date)).toHaveLength(3);
  });

  test('a selection keeps its identity when another document changes', async () => {
    const store = await launchStore({ mealEntries: buildMealEntries(2) });
    const entries = selectMealEntriesByDate(store.getState(), TODAY);

    store.dispatch(addStepEntry(500));

    expect(selectMealEntriesByDate(store.getState(), TODAY)).toBe(entries);
  });
});

describe('refreshToday', () => {
  test('loads the pages of a new month', async () => {
    const mealEntries = buildMealEntries(1, '2027-02-01');
    const store = await launchStore({ mealEntries });
    store.services.clock.setTime('2027-02-01T00:02:00Z');

    await store.dispatch(refreshToday());

    expect(selectMealEntriesByDate(store.getState(), selectToday(store.getState()))).toEqual(
      mealEntries,
    );
  });

  test('leaves the state unchanged within a day', async () => {
    const store = await launchStore(createFullBackup(1));
    const state = store.getState();

    await store.dispatch(refreshToday());

    expect(store.getState()).toBe(state);
  });
});
