import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { buildPracticeLog } from '../stand-ins/records';

const path = '/progress?section=calendar';

function getMarkedDays(page: Page) {
  return page.getByRole('radio', { name: /Practiced$/ });
}

test('the calendar marks and totals completed and partial practices', async ({ page }) => {
  const practiceLogs = [
    buildPracticeLog({ id: 'first' }),
    buildPracticeLog({ id: 'second' }),
    buildPracticeLog({ id: 'partial', date: '2027-01-04', status: 'partial', durationSec: 120 }),
  ];
  await launchApp(page, { path, data: { practiceLogs } });

  await expect(getMarkedDays(page)).toHaveText(['4', '8']);
  await expect(getVisibleText(page, '2 days practiced')).toBeVisible();
  await expect(getVisibleText(page, '12 minutes')).toBeVisible();
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a day of an earlier month lists its sessions', async ({ page }) => {
    const practiceLogs = [buildPracticeLog({ date: '2026-12-01', completedMoves: 4 })];
    await launchApp(page, { path, data: { practiceLogs } });

    await getButton(page, 'Previous month').click();
    await page
      .getByRole('radio', { name: 'Tuesday, December 1 · Practiced' })
      .getByText('1')
      .click();

    await expect(getVisibleText(page, 'Quiet Start')).toBeVisible();
    await expect(getVisibleText(page, '5 minutes · 4 of 5 moves')).toBeVisible();
  });
});

test('a practice keeps a name when its source no longer exists', async ({ page }) => {
  const practiceLogs = [
    buildPracticeLog({
      id: 'routine',
      sourceType: 'routine',
      sourceId: 'deleted',
      sourceName: 'Evening',
    }),
    buildPracticeLog({ id: 'session', sourceId: 'unknown' }),
  ];
  await launchApp(page, { path, data: { practiceLogs } });

  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Evening', 'Guided session']);
});

test('an edited note persists', async ({ page }) => {
  await launchApp(page, { path, data: { practiceLogs: [buildPracticeLog({ note: 'Stiff' })] } });

  await getButton(page, 'Edit note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Looser by the end');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await relaunchApp(page, path);

  await expect(getVisibleText(page, 'Looser by the end')).toBeVisible();
});

test('at 360 px the week starts on Monday with 48 px targets', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await launchApp(page, { path });

  const bounds = await page.getByRole('radio', { name: 'Monday, January 4' }).boundingBox();

  expect(bounds).toMatchObject({ x: 12, width: 48, height: 48 });
});
