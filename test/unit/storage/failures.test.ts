import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { addMealEntries, selectMealEntriesByDate } from '@/state/mealEntries';
import { RETRY_INTERVAL_MS } from '@/state/persistence/listeners';
import { selectProfile, updateProfile } from '@/state/profile';
import { addStepEntry } from '@/state/stepEntries';
import { retryStorage, selectStorageProblems } from '@/state/storageProblems';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import {
  createStoredValues,
  getStorageKey,
  type PartialStoredData,
} from '../../stand-ins/createStoredValues';
import {
  launchStore,
  launchStoreOn,
  relaunchStore,
  type TestStore,
} from '../../stand-ins/launchStore';
import { buildMealEntries, buildMealEntry, TODAY } from '../../stand-ins/records';
import { createFullBackup, exportData } from '../backup/backupHarness';

const MEAL_PAGE = 'mealEntries/2027-01';
const mealEntries = buildMealEntries(100);

function launchWithUnreadable(name: string, data: PartialStoredData) {
  const storage = createMemoryStorage(createStoredValues(data));
  storage.failWhen(({ method, key }) => method === 'get' && key === getStorageKey(name));
  return launchStoreOn(storage);
}

async function readStoredMeals(store: TestStore) {
  const { getState } = await relaunchStore(store);
  return selectMealEntriesByDate(getState(), TODAY);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a failed read', () => {
  test('is reported', async () => {
    const store = await launchWithUnreadable(MEAL_PAGE, { mealEntries });

    expect(selectStorageProblems(store.getState())).toEqual([
      { kind: 'unreadable', collections: ['mealEntries'] },
    ]);
  });

  test('blocks writes to its page', async () => {
    const store = await launchWithUnreadable(MEAL_PAGE, { mealEntries });

    store.dispatch(addMealEntries([buildMealEntry()]));

    expect(await readStoredMeals(store)).toEqual(mealEntries);
  });

  test('still shows an entry added to its page', async () => {
    const store = await launchWithUnreadable(MEAL_PAGE, { mealEntries });

    const newEntries = store.dispatch(addMealEntries([buildMealEntry()]));
    await store.dispatch(retryStorage());

    expect(selectMealEntriesByDate(store.getState(), TODAY)).toEqual(newEntries);
  });

  test('is retried until the old and the new entries are merged', async () => {
    const store = await launchWithUnreadable(MEAL_PAGE, { mealEntries });
    const newEntries = store.dispatch(addMealEntries([buildMealEntry()]));
    await vi.advanceTimersByTimeAsync(3 * RETRY_INTERVAL_MS);

    store.storage.stopFailing();
    await vi.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(await readStoredMeals(store)).toEqual([...mealEntries, ...newEntries]);
  });

  test('of the profile does not restart onboarding', async () => {
    const store = await launchWithUnreadable('profile', {});

    expect(selectProfile(store.getState()).onboardingDone).toBe(true);
  });

  test('of the profile merges a changed setting with the stored settings', async () => {
    const store = await launchWithUnreadable('profile', { profile: { heightCm: 170 } });
    store.dispatch(updateProfile({ largeText: true }));

    store.storage.stopFailing();
    await store.dispatch(retryStorage());

    const { getState } = await relaunchStore(store);
    expect(selectProfile(getState())).toMatchObject({ heightCm: 170, largeText: true });
  });

  test('of the key list recovers on retry', async () => {
    const storage = createMemoryStorage(createStoredValues({ mealEntries }));
    storage.failWhen(({ method }) => method === 'listKeys');
    const store = await launchStoreOn(storage);

    storage.stopFailing();
    await store.dispatch(retryStorage());

    expect(selectMealEntriesByDate(store.getState(), TODAY)).toEqual(mealEntries);
    expect(selectStorageProblems(store.getState())).toEqual([]);
  });
});

describe('a failed write', () => {
  async function launchWithFailedWrite() {
    const store = await launchStore();
    store.storage.failWhen(({ method }) => method === 'set');
    store.dispatch(addMealEntries([buildMealEntry()]));
    await store.waitForWrites();
    return store;
  }

  test('is reported', async () => {
    const store = await launchWithFailedWrite();

    expect(selectStorageProblems(store.getState())).toEqual([
      { kind: 'writeFailed', collections: ['mealEntries'] },
    ]);
  });

  test('is retried until it succeeds', async () => {
    const store = await launchWithFailedWrite();
    await vi.advanceTimersByTimeAsync(3 * RETRY_INTERVAL_MS);

    store.storage.stopFailing();
    await vi.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(store.storage.getValues()[getStorageKey(MEAL_PAGE)]).toContain('apple');
    expect(selectStorageProblems(store.getState())).toEqual([]);
  });

  test('leaves no retry timer after it succeeds', async () => {
    const store = await launchWithFailedWrite();

    store.storage.stopFailing();
    await vi.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('any timing of changes and failures', () => {
  const change = fc.record({
    date: fc.constantFrom('2026-10-05', '2026-11-25', '2026-12-31', TODAY),
    delayMs: fc.nat(25),
  });
  const operationBehavior = fc.record({ shouldFail: fc.boolean(), latencyMs: fc.nat(20) });

  test('loses no old or new record', async () => {
    const backup = createFullBackup(1, 50);
    await fc.assert(
      fc.asyncProperty(
        fc.array(change),
        fc.array(operationBehavior, { size: 'medium' }),
        async (changes, behaviors) => {
          const store = await launchStore(backup);
          const { get, set } = store.storage;
          const remainingBehaviors = [...behaviors];
          async function applyNextBehavior() {
            const behavior = remainingBehaviors.shift();
            if (!behavior) return;
            await new Promise((resolve) => setTimeout(resolve, behavior.latencyMs));
            if (behavior.shouldFail) throw new Error('Injected failure.');
          }
          store.storage.get = (key) => applyNextBehavior().then(() => get(key));
          store.storage.set = (key, value) => applyNextBehavior().then(() => set(key, value));

          const expectedEntries = [...backup.stepEntries];
          for (const { date, delayMs } of changes) {
            expectedEntries.push(store.dispatch(addStepEntry(500, date)));
            await vi.advanceTimersByTimeAsync(delayMs);
          }
          await vi.runAllTimersAsync();

          const { stepEntries } = await exportData(await relaunchStore(store));
          expect(new Set(stepEntries)).toEqual(new Set(expectedEntries));
        },
      ),
    );
  });
});
