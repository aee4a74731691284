import { expect } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { damageDocument, failStorageWrites, readStoredDocument } from './support/storage';

test('a failed write is shown until a retry saves it', async ({ page }) => {
  await launchApp(page, { path: '/settings' });
  const stopFailing = await failStorageWrites(page);
  await page.getByRole('switch', { name: 'Chimes' }).click();
  await getButton(page, "Some changes aren't saved yet").click();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('The app will keep trying');

  await stopFailing();
  await page.clock.fastForward('00:10');

  await expect(page.getByText("Some changes aren't saved yet")).toHaveCount(0);
  expect(await readStoredDocument(page, 'profile')).toMatchObject({ chimesOn: false });
});

test('damaged data is shown until the notice is dismissed', async ({ page }) => {
  await launchApp(page);
  await damageDocument(page, 'routines');
  await relaunchApp(page);
  await getButton(page, 'Some data is damaged').click();
  await expect(page.getByRole('dialog')).toContainText('Routines');

  await getButton(page, 'Hide this notice').click();

  await expect(page.getByText('Some data is damaged')).toHaveCount(0);
});
