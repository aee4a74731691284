import { expect } from '@playwright/test';

import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { getPlayerPath, playToEnd } from './support/player';

test('a session plays to its end hands-free and is saved', async ({ page }) => {
  await launchApp(page, { path: getPlayerPath('seated-1') });

  await playToEnd(page);

  await expect(getVisibleText(page, 'Saved to your calendar')).toBeVisible();
});
