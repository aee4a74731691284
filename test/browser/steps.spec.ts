import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp, setAppVisibility } from './support/app';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { buildStepEntry, TODAY } from '../stand-ins/records';

const path = '/progress?section=steps';

function getRing(page: Page) {
  return page.getByRole('img', { name: /of your goal$/ });
}

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Bar chart/ });
}

async function enterSteps(page: Page, text: string) {
  await getButton(page, 'Add steps').click();
  await page.getByLabel('Number of steps').fill(text);
}

test('3,000 quick-added steps fill half the ring', { tag: '@acceptance' }, async ({ page }) => {
  await launchApp(page, { path, data: { goals: { steps: 6000 } } });

  await getButton(page, 'Add 1,000 steps').click({ clickCount: 2 });
  await getButton(page, 'Add 500 steps').click({ clickCount: 2 });

  await expect(getRing(page)).toHaveText('50%');
  await expect(getChart(page)).toHaveAccessibleName(/Thursday: 0 · Friday: 3,000$/);
  await expect(getChart(page).getByText('3,000')).toBeVisible();
});

test('an invalid amount is kept in the field and not stored', async ({ page }) => {
  await launchApp(page, { path });

  await enterSteps(page, '50001');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 50,000.');
  await expect(page.getByLabel('Number of steps')).toHaveValue('50001');
  await expect(getRing(page)).toHaveText('0%');
});

test('a custom amount can be added to an earlier day', async ({ page }) => {
  await launchApp(page, { path });

  await enterSteps(page, '10.000');
  await getButton(page, 'Date · Today').click();
  await page.getByRole('radio', { name: 'Wednesday, January 6' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Entries for Jan 6' })).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/Wednesday: 10,000 · Thursday: 0 · Friday: 0$/);
});

test('quick-add follows the selected day until the tab is left', async ({ page }) => {
  await launchApp(page, { path });

  await getButton(page, 'Previous day').click();
  await getButton(page, 'Add 1,000 steps').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await getButton(page, 'Add 500 steps').click();

  await expect(getChart(page)).toHaveAccessibleName(/Thursday: 1,000 · Friday: 500$/);
});

test('Undo restores a deleted step entry', async ({ page }) => {
  await launchApp(page, { path, data: { stepEntries: [buildStepEntry(TODAY, 3000)] } });

  await getButton(page, 'Delete 3,000 steps').click();
  await expect(getRing(page)).toHaveText('0%');
  await getButton(page, 'Undo').click();

  await expect(getRing(page)).toHaveText('50%');
});

test('a changed step goal persists', async ({ page }) => {
  await launchApp(page, { path, data: { stepEntries: [buildStepEntry(TODAY, 3000)] } });

  await getButton(page, 'Change goal').click();
  await page.getByLabel('Steps a day').fill('10,000');
  await getButton(page, 'Save').click();
  await expect(getRing(page)).toHaveText('30%');
  await relaunchApp(page, path);

  await expect(getRing(page)).toHaveText('30%');
});

for (const visibility of ['hidden', 'visible'] as const) {
  test(`steps get the new date after the app was ${visibility} at midnight`, async ({ page }) => {
    await launchApp(page, { path, time: '2027-01-10T23:58:00Z' });

    await setAppVisibility(page, visibility);
    await page.clock.fastForward('04:00');
    if (visibility === 'hidden') await setAppVisibility(page, 'visible');
    await getButton(page, 'Add 500 steps').click();

    await expect(getChart(page)).toHaveAccessibleName(/Sunday: 0 · Monday: 500$/);
  });
}
