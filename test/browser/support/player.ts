import type { Page } from '@playwright/test';

/** Shorter than the gap that the player treats as an interruption. */
const CLOCK_STEP_MS = 4000;
const FREEZE_JUMP_MS = 3000;

export function getPlayerPath(sourceId: string, sourceType = 'session') {
  return `/player?sourceType=${sourceType}&sourceId=${sourceId}`;
}

/** The seconds left in the current move or rest. */
export function getCountdown(page: Page) {
  return page.getByRole('timer');
}

/** Stops the page's clock after a jump, since Playwright cannot pause at a time that has passed. */
export async function freezeClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + FREEZE_JUMP_MS);
}

/** Jumps ahead without drawing the frames in between. Call `freezeClock` first. */
export async function advancePlayer(page: Page, durationSec: number) {
  for (let remainingMs = durationSec * 1000; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
    await page.clock.fastForward(Math.min(remainingMs, CLOCK_STEP_MS));
  }
}

/** Plays the open player until its end screen shows, and leaves the clock running. */
export async function playToEnd(page: Page) {
  await getCountdown(page).waitFor();
  await freezeClock(page);
  while (await getCountdown(page).isVisible()) await advancePlayer(page, 20);
  await page.clock.resume();
}
