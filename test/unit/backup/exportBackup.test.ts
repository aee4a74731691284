import { describe, expect, test } from 'vitest';

import { exportBackup, selectLastExportedAt } from '@/state/backup/exportBackup';
import { addMealEntries } from '@/state/mealEntries';

import { createFullBackup, exportData, exportJson, omitMetadata } from './backupHarness';
import { getStorageKey } from '../../stand-ins/createStoredValues';
import { launchStore, relaunchStore } from '../../stand-ins/launchStore';
import { buildMealEntries, buildMealEntry } from '../../stand-ins/records';

const OLD_DATE = '2026-03-05';
const OLD_PAGE_KEY = getStorageKey('mealEntries/2026-03');

describe('exportBackup', () => {
  test('names the file after the local date', async () => {
    const store = await launchStore();
    store.services.clock.setTimeZone('Pacific/Kiritimati');

    await store.dispatch(exportBackup());

    expect(store.services.files.sharedFiles).toMatchObject([
      { fileName: 'quiet-crane-backup-2027-01-09.json' },
    ]);
  });

  test('writes exactly the documented top-level fields', async () => {
    const backup = JSON.parse(await exportJson(await launchStore()));

    expect(Object.keys(backup)).toEqual([
      'schemaVersion',
      'exportedAt',
      'profile',
      'goals',
      'routines',
      'favorites',
      'practiceLogs',
      'seasonEnrollments',
      'customFoods',
      'mealEntries',
      'stepEntries',
      'weightEntries',
      'reminder',
    ]);
  });

  test('includes the documents that are not loaded', async () => {
    const backup = createFullBackup(1, 100);

    expect(await exportData(await launchStore(backup))).toEqual(omitMetadata(backup));
  });

  test('includes an entry added to an unloaded page immediately before', async () => {
    const store = await launchStore({ mealEntries: buildMealEntries(3, OLD_DATE) });

    store.dispatch(addMealEntries([buildMealEntry({ date: OLD_DATE })]));

    expect((await exportData(store)).mealEntries).toHaveLength(4);
  });

  test('includes an entry whose write failed', async () => {
    const store = await launchStore();
    store.storage.failWhen(({ method }) => method === 'set');

    const entries = store.dispatch(addMealEntries([buildMealEntry()]));

    expect((await exportData(store)).mealEntries).toEqual(entries);
  });

  test('reports an unreadable page instead of sharing', async () => {
    const store = await launchStore({ mealEntries: buildMealEntries(100, OLD_DATE) });
    store.storage.failWhen(({ key }) => key === OLD_PAGE_KEY);

    const result = await store.dispatch(exportBackup());

    expect(result).toEqual({ status: 'incomplete', missingCollections: ['mealEntries'] });
    expect(store.services.files.sharedFiles).toEqual([]);
  });

  test('reports a damaged page', async () => {
    const store = await launchStore();
    await store.storage.set(OLD_PAGE_KEY, '[{"id');

    expect(await store.dispatch(exportBackup())).toMatchObject({ status: 'incomplete' });
  });

  test('fails when the keys cannot be listed', async () => {
    const store = await launchStore();
    store.storage.failWhen(({ method }) => method === 'listKeys');

    expect(await store.dispatch(exportBackup({ allowIncomplete: true }))).toEqual({
      status: 'failed',
    });
  });

  test('stores the time of the export', async () => {
    const store = await launchStore();

    await store.dispatch(exportBackup());

    const { getState } = await relaunchStore(store);
    expect(selectLastExportedAt(getState())).toBe('2027-01-08T10:00:00.000Z');
  });

  test('stores no export time when the share sheet fails', async () => {
    const store = await launchStore();
    store.services.files.shareJsonFile = () => Promise.reject(new Error('Disk full.'));

    expect(await store.dispatch(exportBackup())).toEqual({ status: 'failed' });
    expect(selectLastExportedAt(store.getState())).toBeNull();
  });
});
