import type { KeyValueStorage } from './keyValueStorage';
import {
  COMPLETION_MARKER,
  findLiveGeneration,
  formatKey,
  isCompletionMarker,
  parseKeys,
  type StorageKey,
} from './storageKeys';

/** Android accepts a value over about 2 MB but cannot read it back. */
const MAX_DOCUMENT_BYTES = 2_000_000;

export function isOversized(json: string): boolean {
  return new TextEncoder().encode(json).length > MAX_DOCUMENT_BYTES;
}

/**
 * Reads and writes the JSON documents of the live generation by name. Every method may reject.
 * Reads may overlap each other; the caller must serialize all other calls.
 */
export class DocumentStorage {
  private readonly storage: KeyValueStorage;
  private liveGeneration: Promise<number> | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Resolves to null when the document is absent. */
  async read(name: string): Promise<string | null> {
    return this.storage.get(await this.getLiveKey(name));
  }

  async write(name: string, json: string): Promise<void> {
    await this.setWithinSizeLimit(await this.getLiveKey(name), json);
  }

  async remove(name: string): Promise<void> {
    await this.storage.remove(await this.getLiveKey(name));
  }

  async listNames(): Promise<string[]> {
    const generation = await this.getLiveGeneration();
    const keys = await this.listKeys();
    return keys.filter((key) => key.generation === generation).map((key) => key.name);
  }

  /** Copies the stored value, unchanged, to `damaged/<name>/<copy number>`. */
  async copyAside(name: string): Promise<void> {
    const value = await this.read(name);
    if (value === null) return;
    const prefix = `damaged/${name}/`;
    const copyCount = (await this.listNames()).filter((other) => other.startsWith(prefix)).length;
    await this.storage.set(await this.getLiveKey(`${prefix}${copyCount + 1}`), value);
  }

  /** Replaces all documents atomically: if it rejects or is interrupted, the old ones stay live. */
  async replaceAll(jsonByName: ReadonlyMap<string, string>): Promise<void> {
    const oldGeneration = await this.getLiveGeneration();
    const usedGenerations = (await this.listKeys()).map((key) => key.generation);
    const newGeneration = Math.max(oldGeneration, ...usedGenerations) + 1;
    try {
      // In an empty store, a half-written new generation would otherwise be the oldest, so live.
      await this.markComplete(oldGeneration);
      for (const [name, json] of jsonByName) {
        await this.setAndVerify(formatKey(newGeneration, name), json);
      }
      await this.markComplete(newGeneration);
      this.liveGeneration = Promise.resolve(newGeneration);
    } finally {
      await this.removeStaleGenerations();
    }
  }

  /** Never rejects: stale keys are not read, and the next launch removes any that remain. */
  async removeStaleGenerations(): Promise<void> {
    try {
      const liveGeneration = await this.getLiveGeneration();
      const staleKeys = (await this.listKeys()).filter((key) => key.generation !== liveGeneration);
      // Markers go first, so that a half-removed generation never counts as complete.
      const markers = staleKeys.filter(isCompletionMarker);
      const documents = staleKeys.filter((key) => !isCompletionMarker(key));
      for (const { generation, name } of [...markers, ...documents]) {
        await this.storage.remove(formatKey(generation, name));
      }
    } catch {
      // The live generation is unaffected.
    }
  }

  private async listKeys(): Promise<StorageKey[]> {
    return parseKeys(await this.storage.listKeys());
  }

  private async getLiveGeneration(): Promise<number> {
    this.liveGeneration ??= this.listKeys().then(findLiveGeneration);
    try {
      return await this.liveGeneration;
    } catch (error) {
      this.liveGeneration = null;
      throw error;
    }
  }

  private async getLiveKey(name: string): Promise<string> {
    return formatKey(await this.getLiveGeneration(), name);
  }

  private async markComplete(generation: number): Promise<void> {
    await this.storage.set(formatKey(generation, COMPLETION_MARKER.name), COMPLETION_MARKER.value);
  }

  private async setWithinSizeLimit(key: string, json: string): Promise<void> {
    if (isOversized(json)) throw new Error(`Value of ${key} exceeds ${MAX_DOCUMENT_BYTES} bytes.`);
    await this.storage.set(key, json);
  }

  private async setAndVerify(key: string, json: string): Promise<void> {
    await this.setWithinSizeLimit(key, json);
    const storedJson = await this.storage.get(key);
    if (storedJson !== json) throw new Error(`Value of ${key} differs from the value written.`);
  }
}
