import type { Files } from '@/services/files/files';
import { getDocumentAsync } from 'expo-document-picker';

/** Replaces the share sheet with a download, and the file system with the browser's `File`. */
export function createBrowserFiles(): Files {
  return {
    async shareJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    // A download leaves no copy in the app.
    deleteSharedFile: () => undefined,

    async pickFile() {
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
      const asset = assets?.[0];
      if (!asset?.file) return null;

      const { file, uri } = asset;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        dispose: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
