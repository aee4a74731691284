import { saveDocuments } from '@/state/persistence/saveDocuments';
import { loadInitialState } from '@/state/startup';
import { createAppStore } from '@/state/store';

import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { createStoredValues, type PartialStoredData } from './createStoredValues';
import { createTestServices } from './createTestServices';

/** Starts a store on `storage` as the app does, and waits until storage is idle. */
export async function launchStoreOn(storage: MemoryStorage, services = createTestServices()) {
  const { dispatch, getState } = createAppStore(storage, services);
  const waitForWrites = () => dispatch(saveDocuments());
  await dispatch(loadInitialState());
  await waitForWrites();
  return { dispatch, getState, services, storage, waitForWrites };
}

export type TestStore = Awaited<ReturnType<typeof launchStoreOn>>;

export function launchStore(data: PartialStoredData = {}, services = createTestServices()) {
  return launchStoreOn(createMemoryStorage(createStoredValues(data)), services);
}

/** Lets `store` attempt its pending writes, then starts a new store on a copy of storage without faults. */
export async function relaunchStore(store: TestStore) {
  await store.waitForWrites();
  return launchStoreOn(createMemoryStorage(store.storage.getValues()), store.services);
}
