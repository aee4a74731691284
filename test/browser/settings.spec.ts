import { expect } from '@playwright/test';

import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { readStoredDocument } from './support/storage';

test.beforeEach(({ page }) =>
  launchApp(page, { path: '/settings', data: { profile: { heightCm: 167.64 } } }),
);

test('each switch stores its own profile field', async ({ page }) => {
  const expectedFieldsByName = {
    'Large text': { largeText: true },
    'Reduce motion': { reduceMotion: true },
    'Start mirrored': { mirrorDefault: true },
    'Voice coach': { voiceOn: false },
    Chimes: { chimesOn: false },
  };

  for (const [name, expectedFields] of Object.entries(expectedFieldsByName)) {
    await page.getByRole('switch', { name }).click();
    await expect.poll(() => readStoredDocument(page, 'profile')).toMatchObject(expectedFields);
  }
});

test('dark mode takes effect while its sheet is open', async ({ page }) => {
  await getButton(page, /^Appearance/).click();

  await page.getByRole('radio', { name: 'Dark mode' }).click();

  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('a language takes effect while its sheet is open', async ({ page }) => {
  await getButton(page, /^Language/).click();

  await page.getByRole('radio', { name: '日本語' }).click();

  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});

test('imperial units convert the displayed height', async ({ page }) => {
  await getButton(page, /^Units/).click();

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Height/)).toContainText('5 ft 6 in');
});

test('Go easy on lists the areas that remain checked', async ({ page }) => {
  await getButton(page, /^Go easy on/).click();

  for (const name of ['Neck', 'Hips', 'Knees', 'Hips']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Knees · Neck')).toBeVisible();
});

test('Find Your Fit returns to Settings with the new answer', async ({ page }) => {
  await getButton(page, /^Find Your Fit/).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Moderate' }).click();

  await getButton(page, 'Skip').click();

  await expect(getButton(page, /^Find Your Fit/)).toContainText('In a chair · Moderate');
});
