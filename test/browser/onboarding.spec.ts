import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { getCountdown } from './support/player';

async function openFindYourFit(page: Page) {
  await launchApp(page, { data: null });
  await getButton(page, 'Continue').click();
  await getButton(page, 'I understand').click();
}

test('a fresh install reaches a seated session in four taps', async ({ page }) => {
  await launchApp(page, { data: null });

  for (const name of ['Continue', 'I understand', 'Skip', 'Start']) {
    await getButton(page, name).click();
  }

  await expect(getCountdown(page)).toBeVisible();
  await expect(page).toHaveURL(/sourceId=seated-1/);
});

test(
  'skipping Find Your Fit suggests a chair session and leaves no records',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openFindYourFit(page);

    await getButton(page, 'Skip').click();

    await expect(getVisibleText(page, 'Seated Tai Chi')).toBeVisible();
    await page.getByRole('tab', { name: 'Progress' }).click();
    await page.getByRole('radio', { name: 'Calendar' }).click();
    await expect(getVisibleText(page, 'Your practice days will show here.')).toBeVisible();
    await page.getByRole('tab', { name: 'Programs' }).click();
    await page.getByRole('radio', { name: 'My routines' }).click();
    await expect(getVisibleText(page, 'No routines yet — build one')).toBeVisible();
  },
);

test('Skip keeps the answers already given', async ({ page }) => {
  await openFindYourFit(page);
  await page.getByRole('radio', { name: /^Standing/ }).click();
  await getButton(page, 'Continue').click();
  await getVisibleText(page, 'Step 2 of 3').waitFor();

  await getButton(page, 'Skip').click();

  await expect(getVisibleText(page, 'First Flow')).toBeVisible();
});

test('Back returns to the previous step with its answer', async ({ page }) => {
  await openFindYourFit(page);
  await page.getByRole('radio', { name: 'Gentle mobility' }).click();
  await getButton(page, 'Continue').click();
  await getVisibleText(page, 'Step 2 of 3').waitFor();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: 'Gentle mobility' })).toBeChecked();
});

test('the answers of all three steps persist across a restart', async ({ page }) => {
  await openFindYourFit(page);
  await page.getByRole('radio', { name: /^Standing/ }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Change time').click();
  await page.getByRole('combobox', { name: 'Hour' }).selectOption('17');
  await getButton(page, 'Save').click();
  await getButton(page, 'Remind me').click();
  await getButton(page, 'Start').waitFor();

  await relaunchApp(page, '/settings');

  await expect(getButton(page, /^Find Your Fit/)).toContainText('Standing · Moderate');
  await expect(getButton(page, /^Reminder time/)).toContainText('5:00 PM');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
});

test('a link cannot bypass the disclaimer', async ({ page }) => {
  await launchApp(page, { path: '/welcome/fit/comfort', data: null });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Welcome to Quiet Crane');
});

test.describe('on a device set to Austrian German', () => {
  test.use({ locale: 'de-AT' });

  test('German is listed first and preselected', async ({ page }) => {
    await launchApp(page, { data: null });

    await expect(page.getByRole('radio').first()).toHaveText('Deutsch');
    await expect(page.getByRole('radio').first()).toBeChecked();
  });
});
