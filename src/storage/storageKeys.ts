/** The `v1` segment is the version of the stored format. */
const KEY_PREFIX = 'quiet-crane/v1/';
const KEY_PATTERN = new RegExp(`^${KEY_PREFIX}(\\d+)/(.+)$`);

export const FIRST_GENERATION = 1;

/** A generation is complete when this key exists. Its value is never read, so damage is harmless. */
export const COMPLETION_MARKER = { name: 'complete', value: 'true' };

/** A generation is one whole set of documents. Each restore or reset starts a new one. */
export type StorageKey = { generation: number; name: string };

export function formatKey(generation: number, name: string): string {
  return `${KEY_PREFIX}${generation}/${name}`;
}

/** Ignores the keys that do not belong to this version of the store. */
export function parseKeys(keys: readonly string[]): StorageKey[] {
  return keys.flatMap((key) => {
    const [, generation, name] = KEY_PATTERN.exec(key) ?? [];
    return name ? [{ generation: Number(generation), name }] : [];
  });
}

export function isCompletionMarker(key: StorageKey): boolean {
  return key.name === COMPLETION_MARKER.name;
}

/** Returns the newest complete generation or, when none is marked complete, the oldest. */
export function findLiveGeneration(keys: readonly StorageKey[]): number {
  const markers = keys.filter(isCompletionMarker);
  if (markers.length > 0) return Math.max(...markers.map((key) => key.generation));
  if (keys.length > 0) return Math.min(...keys.map((key) => key.generation));
  return FIRST_GENERATION;
}
