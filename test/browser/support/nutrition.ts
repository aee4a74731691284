import { expect, type Page } from '@playwright/test';

import { getButton, getVisibleText } from './locators';

/** The rows whose accessible name starts with `title`. */
export function getRows(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title} `));
}

export async function expectCaloriesLeft(page: Page, amount: string) {
  await expect(getVisibleText(page, `${amount} left`)).toBeVisible();
}

export async function savePortion(page: Page, servings: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('combobox', { name: 'Servings' }).selectOption(servings);
  await getButton(sheet, 'Save').click();
}
