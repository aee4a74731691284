import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './files';

/** The receiving app may read an export after the share sheet closes, so the next one deletes it. */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function createExpoFiles(): Files {
  return {
    async shareJsonFile(fileName, json) {
      const file = new File(createEmptyExportDirectory(), fileName);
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
