import { expect, type Page } from '@playwright/test';

import { launchApp, setAppVisibility } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { buildEnrollment, buildPracticeLog } from '../stand-ins/records';

async function launchOnSundayNight(page: Page) {
  await launchApp(page, {
    time: '2027-01-10T23:58:00Z',
    data: {
      seasonEnrollments: [buildEnrollment({ seasonId: 'balance', startDate: '2027-01-04' })],
      practiceLogs: [buildPracticeLog({ id: '2027-01-08', date: '2027-01-08' })],
    },
  });
  await expect(getButton(page, 'Move anyway')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Practiced' })).toHaveCount(1);
}

async function expectMonday(page: Page) {
  await expect(getVisibleText(page, 'Monday, January 11')).toBeVisible();
  await expect(getVisibleText(page, 'Lake and Clouds')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Practiced' })).toHaveCount(0);
}

test('the plan and the week roll over at midnight while the app is open', async ({ page }) => {
  await launchOnSundayNight(page);

  await page.clock.fastForward('04:00');

  await expectMonday(page);
});

test('the plan and the week roll over on return from the background', async ({ page }) => {
  await launchOnSundayNight(page);

  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime('2027-01-11T00:02:00Z');
  await setAppVisibility(page, 'visible');

  await expectMonday(page);
});

test('a partial practice marks the day without calling it done', async ({ page }) => {
  const practiceLogs = [
    buildPracticeLog({ date: '2027-01-08', status: 'partial', completedMoves: 1 }),
  ];
  await launchApp(page, { data: { practiceLogs } });

  await expect(page.getByRole('img', { name: 'Today · Practiced' })).toBeVisible();
  await expect(page.getByText("Today's practice is done")).toHaveCount(0);
});

test('the week marks upcoming sessions and no missed one', async ({ page }) => {
  const seasonEnrollments = [buildEnrollment({ seasonId: 'consistency', startDate: '2027-01-04' })];
  await launchApp(page, { data: { seasonEnrollments } });

  await expect(page.getByRole('img', { name: 'Session planned' })).toHaveText(['Fri', 'Sat']);
});

test("a completed practice replaces Start and keeps the day's session in reach", async ({
  page,
}) => {
  await launchApp(page, { data: { practiceLogs: [buildPracticeLog({ date: '2027-01-08' })] } });

  await expect(page.getByRole('heading', { name: "Today's practice is done" })).toBeVisible();
  await expect(getButton(page, 'Start')).toHaveCount(0);
  await expect(getButton(page, 'Start Quiet Start')).toBeVisible();
});

test('a guide opens from Today and leads to its session', async ({ page }) => {
  await launchApp(page);

  await getButton(page, 'Guides').click();
  await getButton(page, /^Practicing safely/).click();
  await expect(page.getByRole('heading', { name: 'When to stop', exact: true })).toBeVisible();
  await getButton(page, /^Quiet Start/).click();

  await expect(page).toHaveURL('/sessions/seated-1');
});
