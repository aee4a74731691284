import { expect } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { buildEnrollment, buildPracticeLog } from '../stand-ins/records';

const data = {
  seasonEnrollments: [buildEnrollment({ seasonId: 'consistency', startDate: '2027-01-04' })],
  practiceLogs: [
    buildPracticeLog({ id: '2027-01-04', date: '2027-01-04' }),
    buildPracticeLog({ id: '2027-01-05', date: '2027-01-05' }),
  ],
};

test('a missed day shows the plan and no warning', { tag: '@acceptance' }, async ({ page }) => {
  await launchApp(page, { data });

  await expect(getVisibleText(page, 'Day 5 of 28 2 days practiced')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Quiet Start' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/miss|streak|behind/i);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('joining a season puts the previewed plan on Today', async ({ page }) => {
  await launchApp(page);

  await getButton(page, /^Choose a season/).click();
  await getButton(page, /^Bloom/).click();
  await page.getByRole('radio', { name: 'Standing' }).click();
  await getButton(page, 'Start this season').click();

  await expect(getButton(page, 'Bloom season Day 1 of 28')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Crane and Lute' })).toBeVisible();
});

for (const [seasonId, action, confirmation, expectedCard] of [
  ['peak', 'Change to this season', 'Change season', 'Peak season Day 1 of 28'],
  ['consistency', 'Restart from day 1', 'Restart', 'Consistency season Day 1 of 28'],
  ['consistency', 'Leave this season', 'Leave season', /^Choose a season/],
] as const) {
  test(`"${action}" keeps the practice logs`, async ({ page }) => {
    await launchApp(page, { path: `/seasons/${seasonId}`, data });

    await getButton(page, action).click();
    await getButton(page.getByRole('dialog'), confirmation).click();

    await expect(getButton(page, expectedCard)).toBeVisible();
    await expect(page.getByRole('img', { name: 'Practiced' })).toHaveCount(2);
  });
}

test('day 29 shows a summary until it is dismissed', async ({ page }) => {
  await launchApp(page, { data, time: '2027-02-01T08:00:00Z' });
  const summary = page.getByText('You made time for yourself on 2 days.');
  await expect(summary).toBeVisible();

  await getButton(page, 'Not now').click();
  await relaunchApp(page);

  await expect(summary).toHaveCount(0);
});
