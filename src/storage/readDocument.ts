import type { RegionalSettings } from '@/services/device/device';

import type { DocumentDefinition } from './documentDefinition';
import type { DocumentStorage } from './documentStorage';

export type ReadResult = {
  name: string;
  /** Always valid: defaults replace whatever could not be read. */
  value: unknown;
  /** An absent document is `intact`. */
  condition: 'intact' | 'damaged' | 'unreadable';
};

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Never rejects and never writes. */
export async function readDocument(
  storage: DocumentStorage,
  document: DocumentDefinition,
  regionalSettings: RegionalSettings,
): Promise<ReadResult> {
  const { name } = document;
  try {
    const json = await storage.read(name);
    if (json === null) {
      const value = document.createInitialValue?.(regionalSettings) ?? document.defaultValue;
      return { name, value, condition: 'intact' };
    }
    const { value, isDamaged } = document.recoverValue(parseJson(json), regionalSettings);
    return { name, value, condition: isDamaged ? 'damaged' : 'intact' };
  } catch {
    const { value } = document.recoverValue(undefined, regionalSettings);
    return { name, value, condition: 'unreadable' };
  }
}
