import { DocumentStorage } from '@/storage/documentStorage';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** A pure function from a document's value to its next value. */
export type DocumentChange<T = unknown> = (value: T) => T;

export type Persistence = {
  /** The only access to storage. Tasks run one at a time, in order, and must not be nested. */
  runExclusive<T>(task: (storage: DocumentStorage) => Promise<T>): Promise<T>;
  /** The changes to each document that is not loaded yet, by document name. */
  deferredChanges: Map<string, DocumentChange[]>;
};

export function createPersistence(keyValueStorage: KeyValueStorage): Persistence {
  const storage = new DocumentStorage(keyValueStorage);
  let queueTail: Promise<unknown> = Promise.resolve();

  return {
    deferredChanges: new Map(),
    runExclusive(task) {
      const result = queueTail.then(() => task(storage));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}

export function applyDeferredChanges(
  persistence: Persistence,
  name: string,
  value: unknown,
): unknown {
  const changes = persistence.deferredChanges.get(name) ?? [];
  return changes.reduce((currentValue, change) => change(currentValue), value);
}
