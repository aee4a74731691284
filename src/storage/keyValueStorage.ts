/** A string store whose writes are atomic per key. Every method may reject. */
export type KeyValueStorage = {
  /** Resolves to null when `key` is absent. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
};
