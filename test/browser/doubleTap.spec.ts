import { expect, type Locator } from '@playwright/test';

import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { freezeClock } from './support/player';

test.use({ hasTouch: true });

/** Taps `button`, waits for `revealedElement`, and taps the same position again. */
async function doubleTap(button: Locator, revealedElement: Locator) {
  const page = button.page();
  const { x, y } = await button.evaluate((element) => {
    const box = element.getBoundingClientRect();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  });
  await freezeClock(page);
  await page.touchscreen.tap(x, y);
  await revealedElement.waitFor();
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test('a double tap does not press a button of the next screen', async ({ page }) => {
  await launchApp(page, { path: '/welcome/disclaimer', data: null });

  await doubleTap(getButton(page, 'I understand'), getVisibleText(page, 'Step 1 of 3'));

  await page.getByRole('radio', { name: /^Standing/ }).check();
  await expect(page).toHaveURL('/welcome/fit/comfort');
});

test('a double tap does not close the sheet that it opened', async ({ page }) => {
  await launchApp(page, { path: '/progress?section=weight' });

  await doubleTap(getButton(page, 'Add weight'), page.getByRole('textbox'));

  await page.getByRole('textbox').fill('70');
  await expect(page.getByRole('dialog')).toBeVisible();
});
