import { describe, expect, test } from 'vitest';

import { EMPTY_BACKUP_DATA } from '@/domain/backup/backup';
import { resetAllData, restoreBackup } from '@/state/backup/replaceData';
import { addMealEntries } from '@/state/mealEntries';
import { loadDocuments } from '@/state/persistence/loadDocuments';
import { selectProfile } from '@/state/profile';
import { selectRoutines } from '@/state/routines';
import { addStepEntry } from '@/state/stepEntries';
import { getPage } from '@/storage/documents';

import {
  createFullBackup,
  exportData,
  exportJson,
  omitMetadata,
  restoreContent,
} from './backupHarness';
import { createSampleBackup } from '../../../dev/sampleHistory';
import { getStorageKey } from '../../stand-ins/createStoredValues';
import { launchStore, relaunchStore } from '../../stand-ins/launchStore';
import { buildMealEntries, buildMealEntry, buildSnapshot, TODAY } from '../../stand-ins/records';

const oldBackup = createFullBackup(1, 50);
const newBackup = createFullBackup(2);

describe('restoreBackup', () => {
  test('returns every record after an export, a reset and a restart', async () => {
    const store = await launchStore(oldBackup);
    const lastEntry = store.dispatch(addStepEntry(500));
    const json = await exportJson(store);

    await store.dispatch(resetAllData());
    await restoreContent(store, json);

    expect(await exportData(await relaunchStore(store))).toEqual({
      ...omitMetadata(oldBackup),
      stepEntries: [...oldBackup.stepEntries, lastEntry],
    });
  });

  test('restores ten years of heavy use whole', async () => {
    const backup = createSampleBackup({
      seed: 1,
      endDate: TODAY,
      dayCount: 3653,
      mealEntriesPerDay: 12,
    });
    const store = await launchStore();

    await restoreContent(store, JSON.stringify(backup));

    expect(await exportData(await relaunchStore(store))).toEqual(omitMetadata(backup));
  });

  test('shows the restored data without a restart', async () => {
    const store = await launchStore();

    await store.dispatch(restoreBackup(newBackup));

    expect(selectRoutines(store.getState())).toEqual(newBackup.routines);
  });

  test('stores a change made after the restore', async () => {
    const store = await launchStore(oldBackup);
    await store.dispatch(restoreBackup(newBackup));

    const entry = store.dispatch(addStepEntry(500));

    const { stepEntries } = await exportData(await relaunchStore(store));
    expect(stepEntries).toEqual([...newBackup.stepEntries, entry]);
  });

  test('discards a change made to the old data during the restore', async () => {
    const store = await launchStore(oldBackup);

    const restoring = store.dispatch(restoreBackup(newBackup));
    store.dispatch(addStepEntry(500));
    await restoring;

    expect(await exportData(await relaunchStore(store))).toEqual(omitMetadata(newBackup));
  });

  test('fails instead of writing a page that cannot be read back', async () => {
    const store = await launchStore(oldBackup);

    const result = await store.dispatch(
      restoreBackup({ ...newBackup, mealEntries: buildMealEntries(20_000) }),
    );

    expect(result).toEqual({ status: 'failed' });
  });

  test('keeps the old data when the marker write rejects after taking effect', async () => {
    const store = await launchStore(oldBackup);
    const { set } = store.storage;
    store.storage.set = async (key, value) => {
      await set(key, value);
      if (key === 'quiet-crane/v1/2/complete') throw new Error('Injected failure.');
    };

    await store.dispatch(restoreBackup(newBackup));

    expect(await exportData(await relaunchStore(store))).toEqual(omitMetadata(oldBackup));
  });

  test('fails when storage silently truncates a value', async () => {
    const store = await launchStore(oldBackup);
    const { set } = store.storage;
    store.storage.set = (key, value) => set(key, value.slice(0, 500));

    expect(await store.dispatch(restoreBackup(newBackup))).toEqual({ status: 'failed' });
  });
});

describe('resetAllData', () => {
  test('returns to the first launch in the device language', async () => {
    const store = await launchStore(oldBackup);
    store.services.device.regionalSettings.language = 'ja';

    await store.dispatch(resetAllData());

    expect(selectProfile(store.getState())).toMatchObject({ onboardingDone: false, locale: 'ja' });
  });

  test('deletes the cached copy of the last export', async () => {
    const store = await launchStore(oldBackup);
    await store.services.files.shareJsonFile('backup.json', '{}');

    await store.dispatch(resetAllData());

    expect(store.services.files.sharedFiles).toEqual([]);
  });

  test('removes every old key, including the snapshot and set-aside copies', async () => {
    const store = await launchStore({ ...oldBackup, playerState: buildSnapshot() });
    await store.storage.set(getStorageKey('damaged/routines/1'), '[{"id');

    await store.dispatch(resetAllData());

    expect(Object.keys(store.storage.getValues())).toEqual(['quiet-crane/v1/2/complete']);
  });

  test('removes at the next launch the old keys that it could not remove', async () => {
    const store = await launchStore(oldBackup);
    store.storage.failWhen(({ method }) => method === 'remove');
    await store.dispatch(resetAllData());

    const { storage } = await relaunchStore(store);

    expect(Object.keys(storage.getValues())).toEqual(['quiet-crane/v1/2/complete']);
  });

  test('discards unsaved and deferred changes', async () => {
    const store = await launchStore();
    store.storage.failWhen(({ key }) => key.startsWith(getStorageKey('mealEntries')));
    store.dispatch(addMealEntries([buildMealEntry(), buildMealEntry({ date: '2026-03-05' })]));

    await store.dispatch(resetAllData());
    await store.dispatch(loadDocuments([getPage('mealEntries', '2026-03')]));

    expect(await exportData(await relaunchStore(store))).toEqual(EMPTY_BACKUP_DATA);
  });
});
