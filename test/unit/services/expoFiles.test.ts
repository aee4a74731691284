import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createExpoFiles } from '@/services/files/expoFiles';

const { contentByUri, getDocumentAsync, shareAsync } = vi.hoisted(() => ({
  contentByUri: new Map<string, string>(),
  getDocumentAsync: vi.fn(),
  shareAsync: vi.fn(),
}));

vi.mock('expo-document-picker', () => ({ getDocumentAsync }));
vi.mock('expo-sharing', () => ({ shareAsync }));
vi.mock('expo-file-system', () => {
  class Entry {
    uri: string;

    constructor(...segments: (string | Entry)[]) {
      this.uri = segments
        .map((segment) => (segment instanceof Entry ? segment.uri : segment))
        .join('/');
    }
    get exists() {
      return contentByUri.has(this.uri);
    }
    get size() {
      return Buffer.byteLength(contentByUri.get(this.uri) ?? '');
    }
    async bytes() {
      return new TextEncoder().encode(contentByUri.get(this.uri));
    }
    write(content: string) {
      contentByUri.set(this.uri, content);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      this.write('');
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of contentByUri.keys()) {
        if (uri.startsWith(this.uri)) contentByUri.delete(uri);
      }
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const files = createExpoFiles();

beforeEach(() => {
  vi.resetAllMocks();
  contentByUri.clear();
});

describe('shareJsonFile', () => {
  test('shares a file URL with the JSON type of each platform', async () => {
    await files.shareJsonFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('keeps the file after the share sheet closes', async () => {
    await files.shareJsonFile('backup.json', '{"schemaVersion":1}');

    expect(contentByUri.get('file:///cache/exports/backup.json')).toBe('{"schemaVersion":1}');
  });

  test('deletes the previous export', async () => {
    await files.shareJsonFile('first.json', '{}');
    await files.shareJsonFile('second.json', '{}');

    expect([...contentByUri.keys()]).toEqual([
      'file:///cache/exports',
      'file:///cache/exports/second.json',
    ]);
  });
});

describe('deleteSharedFile', () => {
  test('leaves nothing in the cache', async () => {
    await files.shareJsonFile('backup.json', '{}');

    files.deleteSharedFile();

    expect(contentByUri.size).toBe(0);
  });
});

describe('pickFile', () => {
  const COPY_URI = 'file:///cache/DocumentPicker/copy';

  beforeEach(() => {
    contentByUri.set(COPY_URI, 'Crème');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: COPY_URI }] });
  });

  test('requests a cached copy of a file of any type', async () => {
    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('measures the copy when the picker reports no size', async () => {
    expect(await files.pickFile()).toMatchObject({ sizeBytes: 6 });
  });

  test("reads the copy's bytes", async () => {
    const file = await files.pickFile();

    expect(await file?.readBytes()).toEqual(new TextEncoder().encode('Crème'));
  });

  test('deletes the copy on dispose', async () => {
    (await files.pickFile())?.dispose();

    expect(contentByUri.has(COPY_URI)).toBe(false);
  });

  test('does not throw on dispose after the system has purged the cache', async () => {
    const file = await files.pickFile();
    contentByUri.clear();

    expect(file?.dispose).not.toThrow();
  });
});
