import { expect, type Page } from '@playwright/test';

import { type Language, LANGUAGES } from '@/domain/localization/language';

import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';
import { listScenarios } from '../../scenarios/scenario';
import { openScenario, setAppVisibility } from '../support/app';
import { test } from '../support/fixtures';

/** Lets layout callbacks and the fade of a dialog finish. */
async function waitForStableLayout(page: Page) {
  await page.clock.runFor(50);
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  await page.clock.runFor(50);
}

/** The app adopts a changed device language on return to the foreground. */
async function setDeviceLanguage(page: Page, language: Language) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
  }, language);
  await setAppVisibility(page, 'visible');
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

for (const scenario of listScenarios()) {
  test(`${scenario.name} is accessible in light and dark`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 4000 });
    await openScenario(page, scenario, { theme: 'system' });
    await waitForStableLayout(page);
    const faults = await page.evaluate(findLayoutFaults);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS(
        'background-color',
        colorScheme === 'dark' ? 'rgb(0, 0, 0)' : 'rgb(246, 248, 250)',
      );
      const violations = await findAxeViolations(page);
      faults.push(...violations.map((violation) => `${colorScheme}: ${violation}`));
    }

    expect(faults).toEqual([]);
  });

  test(`${scenario.name} fits 320 px with large text in every language`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScenario(page, scenario, { largeText: true });
    const faults = [];

    for (const language of LANGUAGES) {
      await setDeviceLanguage(page, language);
      await waitForStableLayout(page);
      const layoutFaults = await page.evaluate(findLayoutFaults);
      faults.push(...layoutFaults.map((fault) => `${language}: ${fault}`));
    }

    expect(faults).toEqual([]);
  });
}
