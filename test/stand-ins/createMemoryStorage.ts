import { Buffer } from 'node:buffer';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** `key` is empty for `listKeys`. */
type StorageOperation = { method: keyof KeyValueStorage; key: string };

export type MemoryStorage = KeyValueStorage & {
  /** Every attempted operation, in order. */
  operations: StorageOperation[];
  getValues(): Record<string, string>;
  /** Makes each operation that matches `predicate` reject without effect. */
  failWhen(predicate: (operation: StorageOperation) => boolean): void;
  stopFailing(): void;
};

/** Like Android, it accepts a value over 2 MiB but rejects every read of it. */
export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const operations: StorageOperation[] = [];
  let shouldFail: ((operation: StorageOperation) => boolean) | null = null;

  function beginOperation(method: StorageOperation['method'], key = '') {
    operations.push({ method, key });
    if (shouldFail?.({ method, key })) throw new Error(`Injected failure of ${method}(${key}).`);
  }

  return {
    operations,
    getValues: () => Object.fromEntries(values),
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = null;
    },
    async get(key) {
      beginOperation('get', key);
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
        throw new Error(`Value of ${key} exceeds ${ANDROID_READ_LIMIT_BYTES} bytes.`);
      }
      return value;
    },
    async set(key, value) {
      beginOperation('set', key);
      values.set(key, value);
    },
    async remove(key) {
      beginOperation('remove', key);
      values.delete(key);
    },
    async listKeys() {
      beginOperation('listKeys');
      return [...values.keys()];
    },
  };
}
