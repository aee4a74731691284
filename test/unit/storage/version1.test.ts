import { describe, expect, test } from 'vitest';

import { selectPlayerSnapshot } from '@/state/playerSnapshot';
import { selectStorageProblems } from '@/state/storageProblems';

import requiredFieldsBackup from '../../fixtures/backup-v1-required-fields.json';
import backup from '../../fixtures/backup-v1.json';
import storedValues from '../../fixtures/store-v1.json';
import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { launchStore, launchStoreOn } from '../../stand-ins/launchStore';
import { exportJson, restoreContent } from '../backup/backupHarness';

// Every release must open these fixtures. Add new ones for a new format; never edit these.
describe('a version 1 store', () => {
  test('opens with every record', async () => {
    const store = await launchStoreOn(createMemoryStorage(storedValues));

    expect(JSON.parse(await exportJson(store))).toMatchObject(backup);
    expect(selectStorageProblems(store.getState())).toEqual([]);
  });

  test('offers its snapshot for resuming', async () => {
    const store = await launchStoreOn(createMemoryStorage(storedValues));

    expect(selectPlayerSnapshot(store.getState())).toMatchObject({
      stepIndex: 2,
      remainingSec: 20,
    });
  });
});

describe('a version 1 backup', () => {
  test.each([
    ['every field', backup],
    ['only the required fields', requiredFieldsBackup],
  ])('restores with %s', async (_description, fixture) => {
    const store = await launchStore();

    await restoreContent(store, JSON.stringify(fixture));

    expect(JSON.parse(await exportJson(store))).toMatchObject(fixture);
  });
});
