import type { FileChooser, Locator } from '@playwright/test';

/** Taps `button` and answers the document picker that it opens with `file`. */
export async function pickFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}

export function createFile(name: string, content: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}
