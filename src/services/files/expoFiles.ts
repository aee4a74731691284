import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './files';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteSharedFile(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createExpoFiles(): Files {
  return {
    deleteSharedFile,

    async shareJsonFile(fileName, json) {
      // The receiving app may read a file after the share sheet closes, so the next call deletes it.
      deleteSharedFile();
      const directory = getExportDirectory();
      directory.create();
      const file = new File(directory, fileName);
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async pickFile() {
      // Android providers report arbitrary MIME types, so a JSON filter would hide valid backups.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return {
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        dispose() {
          if (file.exists) file.delete();
        },
      };
    },
  };
}
