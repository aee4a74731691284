import { expect } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getTeacherMarkup, getVisibleText } from './support/locators';
import { freezeClock, getCountdown } from './support/player';

const REDUCED_MOTION = { profile: { reduceMotion: true } };

test('a program leads to a session, which starts the player', async ({ page }) => {
  await launchApp(page, { path: '/programs' });
  await expect(getButton(page, /4 sessions/)).toHaveCount(6);

  await getButton(page, /^Seated Tai Chi/).click();
  await getButton(page, /^Quiet Start/).click();
  await expect(getVisibleText(page, '5 minutes · 5 moves')).toBeVisible();
  await expect(getVisibleText(page, 'You need a firm chair')).toBeVisible();
  await getButton(page, 'Start').click();

  await expect(getCountdown(page)).toBeVisible();
});

test('a favorite session is listed on the tab until it is unmarked', async ({ page }) => {
  await launchApp(page, { path: '/sessions/flow-1' });

  await page.getByRole('switch', { name: 'Favorite' }).check();
  await relaunchApp(page, '/programs');
  await getButton(page, /^First Flow/).click();
  await page.getByRole('switch', { name: 'Favorite' }).uncheck();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading')).toHaveText(['Programs']);
});

test('"Go easy on" marks the moves that load a chosen area', async ({ page }) => {
  await launchApp(page, { path: '/sessions/flow-1' });
  await expect(getButton(page, /Easier version/)).toHaveCount(0);

  await getButton(page, /^Go easy on/).click();
  await page.getByRole('checkbox', { name: 'Balance' }).check();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /Horse/)).toContainText('Easier version');
  await expect(getButton(page, /Opening/)).not.toContainText('Easier version');
});

test('the library combines the search with the position filter', async ({ page }) => {
  await launchApp(page, { path: '/programs' });
  await page.getByRole('radio', { name: 'Moves' }).click();

  await page.getByRole('searchbox').pressSequentially('cloud');
  await expect(getButton(page, /Cloud Hands/)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Chair' }).click();
  await getButton(page, /Cloud Hands/).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Seated Cloud Hands');
});

test('a move steps pose by pose with the cue of each pose and side', async ({ page }) => {
  await launchApp(page, { path: '/moves/brush-knee', data: REDUCED_MOTION });
  const cue = page.getByTestId('pose-cue');
  await expect(cue).toHaveText('Brush the knee and push.');

  await getButton(page, 'Previous pose').click();
  await expect(cue).toHaveText('Left heel steps out.');
  await page.getByRole('radio', { name: 'Right first' }).click();
  await expect(cue).toHaveText('Right heel steps out.');
  await getButton(page, 'Next pose').click();

  await expect(getVisibleText(page, 'Pose 2 of 5 · Right side · Exhale')).toBeVisible();
});

test('each view, version and side of a move redraws the teacher', async ({ page }) => {
  await launchApp(page, { path: '/moves/part-horse-mane', data: REDUCED_MOTION });

  for (const name of ['Side view', 'Back view', 'Easier', 'Right first']) {
    const previousMarkup = await getTeacherMarkup(page);
    await page.getByRole('radio', { name }).click();
    await expect.poll(() => getTeacherMarkup(page)).not.toBe(previousMarkup);
  }
});

test('a move at half speed takes twice as long to reach a pose', async ({ page }) => {
  await launchApp(page, { path: '/moves/brush-knee', data: REDUCED_MOTION });
  await page.getByRole('radio', { name: 'Half speed' }).click();
  await freezeClock(page);
  await getButton(page, 'Play').click();
  await page.clock.runFor(100);

  // Pose 3 takes 2.5 s at normal pace.
  await page.clock.fastForward(4400);
  await page.clock.runFor(100);
  await expect(getVisibleText(page, /^Pose 3 of 5/)).toBeVisible();
  await page.clock.runFor(600);

  await expect(getVisibleText(page, /^Pose 4 of 5/)).toBeVisible();
});

test('a move plays on opening and holds still after Pause', async ({ page }) => {
  await launchApp(page, { path: '/moves/cloud-hands' });
  const initialMarkup = await getTeacherMarkup(page);
  await expect.poll(() => getTeacherMarkup(page)).not.toBe(initialMarkup);

  await getButton(page, 'Pause').click();
  await page.clock.runFor(100);
  const pausedMarkup = await getTeacherMarkup(page);
  await page.clock.runFor(1000);

  expect(await getTeacherMarkup(page)).toBe(pausedMarkup);
});
