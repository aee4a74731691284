import type { Page } from '@playwright/test';

import { getStorageKey } from '../../stand-ins/createStoredValues';

/** Makes every write fail, as on a full phone. Returns a function that ends the failure. */
export async function failStorageWrites(page: Page) {
  const originalSetItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected failure of setItem.');
    };
  });
  return () =>
    originalSetItem.evaluate((setItem) => {
      Storage.prototype.setItem = setItem;
    });
}

export async function damageDocument(page: Page, documentName: string) {
  await page.evaluate((key) => localStorage.setItem(key, '[{"id":'), getStorageKey(documentName));
}

export function readStoredDocument(page: Page, documentName: string) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null'),
    getStorageKey(documentName),
  );
}
