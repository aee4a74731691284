import { describe, expect, test } from 'vitest';

import { addMealEntries, selectMealEntriesByDate } from '@/state/mealEntries';
import { loadDocuments } from '@/state/persistence/loadDocuments';
import { selectDocument } from '@/state/persistence/selectors';
import { selectProfile } from '@/state/profile';
import { dismissStorageProblems, selectStorageProblems } from '@/state/storageProblems';
import { findDocuments, getCollection } from '@/storage/documents';
import { serializeDocuments } from '@/storage/serializeDocuments';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { createStoredValues, getStorageKey } from '../../stand-ins/createStoredValues';
import { launchStoreOn, relaunchStore } from '../../stand-ins/launchStore';
import { buildMealEntry, buildSnapshot, TODAY } from '../../stand-ins/records';
import { createFullBackup, exportData, omitMetadata } from '../backup/backupHarness';

const MEAL_PAGE = 'mealEntries/2027-01';
const DAMAGED_JSON = '[{"id":"é\u0000';

const backup = createFullBackup(1);
const data = { ...backup, playerState: buildSnapshot(), lastExportedAt: backup.exportedAt };
const jsonByName = serializeDocuments(data);
const documents = findDocuments([...jsonByName.keys()]);

function createValuesWith(name: string, json: string) {
  return { ...createStoredValues(data), [getStorageKey(name)]: json };
}

async function launchWithDocument(name: string, json: string) {
  const store = await launchStoreOn(createMemoryStorage(createValuesWith(name, json)));
  await store.dispatch(loadDocuments(documents));
  await store.waitForWrites();
  return store;
}

describe.each([...jsonByName.keys()])('with bad JSON in %s', (name) => {
  test('loads every other document intact', async () => {
    const store = await launchWithDocument(name, DAMAGED_JSON);

    for (const document of documents.filter((other) => other.name !== name)) {
      const expectedValue = JSON.parse(String(jsonByName.get(document.name)));
      expect(selectDocument(store.getState(), document)).toEqual(expectedValue);
    }
  });

  test('leaves storage untouched', async () => {
    const store = await launchWithDocument(name, DAMAGED_JSON);

    expect(store.storage.getValues()).toEqual(createValuesWith(name, DAMAGED_JSON));
  });

  test('reports the damage', async () => {
    const store = await launchWithDocument(name, DAMAGED_JSON);

    expect(selectStorageProblems(store.getState())).toEqual([
      { kind: 'damaged', collections: [getCollection(name)] },
    ]);
  });
});

describe('changing a damaged document', () => {
  test('first copies the stored value aside', async () => {
    const store = await launchWithDocument(MEAL_PAGE, DAMAGED_JSON);

    const entries = store.dispatch(addMealEntries([buildMealEntry()]));
    await store.waitForWrites();

    expect(store.storage.getValues()).toMatchObject({
      [getStorageKey(`damaged/${MEAL_PAGE}/1`)]: DAMAGED_JSON,
      [getStorageKey(MEAL_PAGE)]: JSON.stringify(entries),
    });
  });

  test('does not overwrite it while the copy fails', async () => {
    const store = await launchWithDocument(MEAL_PAGE, DAMAGED_JSON);
    store.storage.failWhen(({ key }) => key.includes('/damaged/'));

    store.dispatch(addMealEntries([buildMealEntry()]));
    await store.waitForWrites();

    expect(store.storage.getValues()[getStorageKey(MEAL_PAGE)]).toBe(DAMAGED_JSON);
  });

  test('keeps the copy of earlier damage', async () => {
    const firstStore = await launchWithDocument(`damaged/${MEAL_PAGE}/1`, 'first');
    await firstStore.storage.set(getStorageKey(MEAL_PAGE), 'second');
    const store = await relaunchStore(firstStore);

    store.dispatch(addMealEntries([buildMealEntry()]));
    await store.waitForWrites();

    expect(store.storage.getValues()).toMatchObject({
      [getStorageKey(`damaged/${MEAL_PAGE}/1`)]: 'first',
      [getStorageKey(`damaged/${MEAL_PAGE}/2`)]: 'second',
    });
  });
});

describe('recovery', () => {
  test('keeps the valid records of a page', async () => {
    const [first, last] = [buildMealEntry({ id: 'first' }), buildMealEntry({ id: 'last' })];
    const json = JSON.stringify([first, buildMealEntry({ kcal: -1 }), null, last]);

    const store = await launchWithDocument(MEAL_PAGE, json);

    expect(selectMealEntriesByDate(store.getState(), TODAY)).toEqual([first, last]);
  });

  test('keeps the valid fields of the profile', async () => {
    const profile = { ...backup.profile, locale: 'de', largeText: true };

    const store = await launchWithDocument('profile', JSON.stringify({ ...profile, theme: 7 }));

    expect(selectProfile(store.getState())).toEqual(profile);
  });

  test.each([DAMAGED_JSON, '', 'null', '[]', '{}'])(
    'does not restart onboarding for the profile %j',
    async (json) => {
      const store = await launchWithDocument('profile', json);

      expect(selectProfile(store.getState())).toMatchObject({
        disclaimerAccepted: true,
        onboardingDone: true,
      });
    },
  );

  test('opens a generation whose completion marker is damaged', async () => {
    const store = await launchWithDocument('complete', DAMAGED_JSON);

    expect(await exportData(store)).toEqual(omitMetadata(backup));
  });

  test('stops reporting damage that the user dismissed', async () => {
    const store = await launchWithDocument(MEAL_PAGE, DAMAGED_JSON);

    store.dispatch(dismissStorageProblems());

    expect(selectStorageProblems(store.getState())).toEqual([]);
  });
});
