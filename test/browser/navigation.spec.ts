import { expect } from '@playwright/test';

import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

test('each tab opens its screen', async ({ page }) => {
  await launchApp(page);

  for (const name of ['Programs', 'Nutrition', 'Progress', 'Today']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await expect(page.getByRole('tab', { selected: true })).toHaveText(name);
  }
});

test('an unknown path offers a way back to Today', async ({ page }) => {
  await launchApp(page, { path: '/no-such-page' });

  await getButton(page, 'Back to Today').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
});

test('Back on a screen opened by a link leads to Today', async ({ page }) => {
  await launchApp(page, { path: '/settings' });

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
});
