import { expect, type Page } from '@playwright/test';

import type { PlayerState } from '@/domain/records/playerState';
import type { Profile } from '@/domain/records/profile';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getTeacherMarkup, getVisibleText } from './support/locators';
import {
  advancePlayer,
  freezeClock,
  getCountdown,
  getPlayerPath,
  playToEnd,
} from './support/player';
import { buildSnapshot } from '../stand-ins/records';

/** Resumes at the start of Cloud Hands, whose first cue names the left side. */
async function openMove(
  page: Page,
  profile: Partial<Profile> = {},
  fields: Partial<PlayerState> = {},
) {
  const playerState = buildSnapshot({
    steps: ['cloud-hands', 'part-horse-mane'].map((moveId) => ({
      moveId,
      sec: 60,
      version: 'standard',
    })),
    stepIndex: 0,
    remainingSec: 60,
    completedStepIndexes: [],
    ...fields,
  });
  await launchApp(page, {
    path: `/player?resumeSavedAt=${playerState.savedAt}`,
    data: { playerState, profile },
  });
}

async function pauseAtMoveStart(page: Page) {
  await getButton(page, 'Pause').click();
  await getButton(page, 'Previous').click();
}

/** The text of every element that scrolls or leaves the window. */
function listOverflowingTexts(page: Page) {
  return page.getByRole('main').evaluate((main) =>
    [main, ...main.querySelectorAll('div, button, h1, h2')]
      .filter((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        const isScrollable = getComputedStyle(element).overflowY === 'auto';
        const isScrolling = isScrollable && element.scrollHeight > element.clientHeight;
        return isScrolling || left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
      })
      .map((element) => element.textContent),
  );
}

test('a session plays to its end hands-free, is saved and leads back to Today', async ({
  page,
}) => {
  await launchApp(page);
  await getButton(page, 'Start').click();

  await playToEnd(page);
  await expect(getVisibleText(page, 'Saved automatically')).toBeVisible();

  await getButton(page, 'Back to Today').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test(
  'Mirror flips the teacher and turns left into right',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openMove(page);
    await pauseAtMoveStart(page);
    await expect(page.getByTestId('caption')).toContainText('left');

    await page.getByRole('switch', { name: 'Mirror' }).click();

    await expect(page.getByTestId('animated-teacher')).toHaveCSS(
      'transform',
      'matrix(-1, 0, 0, 1, 0, 0)',
    );
    await expect(page.getByTestId('caption')).toContainText('right');
    await expect(getVisibleText(page, 'Right side')).toBeVisible();
  },
);

test(
  'a force-closed session resumes at the same step and second',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchApp(page, { path: getPlayerPath('seated-1') });
    await freezeClock(page);
    await getButton(page, 'Begin now').click();
    await getButton(page, 'Skip').click();
    await advancePlayer(page, 12);
    const expectedCountdown = await getCountdown(page).innerText();

    await page.goto('/');
    await page.clock.resume();
    await expect(page.getByRole('dialog', { name: 'Resume your session?' })).toBeVisible();
    await freezeClock(page);
    await getButton(page, 'Resume').click();

    await expect(getVisibleText(page, 'Move 2 of 5')).toBeVisible();
    await expect(getCountdown(page)).toHaveText(expectedCountdown);
  },
);

test('reopening the link of a running session asks before resuming', async ({ page }) => {
  await openMove(page);
  await getButton(page, 'Pause').click();

  await relaunchApp(page, page.url());
  await getButton(page, 'End session').click();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the teacher moves only while the player plays', async ({ page }) => {
  await openMove(page);
  await freezeClock(page);
  await getButton(page, 'Pause').click();
  await page.clock.runFor(100);
  const pausedMarkup = await getTeacherMarkup(page);

  await page.clock.runFor(300);
  expect(await getTeacherMarkup(page)).toBe(pausedMarkup);

  await getButton(page, 'Play').click();
  await page.clock.runFor(300);
  expect(await getTeacherMarkup(page)).not.toBe(pausedMarkup);
});

test('view and pace are remembered', async ({ page }) => {
  await openMove(page);
  await getButton(page, 'Options').click();
  await page.getByRole('radio', { name: 'Back view' }).click();
  await page.getByRole('radio', { name: 'Slower' }).click();

  await relaunchApp(page);
  await getButton(page, 'Resume').click();
  await getButton(page, 'Options').click();

  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Back view', 'Slower']);
});

test('Reduce Motion shows a still pose, the steps as text and a plain number', async ({ page }) => {
  await openMove(page, { reduceMotion: true });

  await expect(page.getByTestId('teacher-still')).toBeVisible();
  await expect(page.getByTestId('caption')).toHaveText(/^1\..+2\./s);
  await expect(getCountdown(page)).toHaveText(/^\d+$/);
  await expect(page.getByTestId(/animated-teacher|countdown-ring/)).toHaveCount(0);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`every phase fits ${viewport.width}x${viewport.height} with large text`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openMove(page, { largeText: true }, { phase: 'rest' });
    await expect.poll(() => listOverflowingTexts(page)).toEqual([]);

    await getButton(page, 'Begin now').click();
    await expect.poll(() => listOverflowingTexts(page)).toEqual([]);

    await freezeClock(page);
    await advancePlayer(page, Number(await getCountdown(page).innerText()));
    await page.clock.resume();
    await expect(getVisibleText(page, 'Up Next')).toBeVisible();
    await expect.poll(() => listOverflowingTexts(page)).toEqual([]);
  });
}
