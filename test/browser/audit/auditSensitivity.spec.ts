import { expect, test } from '@playwright/test';

import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';
import { launchApp } from '../support/app';

// Each case damages the real Today screen, to prove that the audit can fail there.

for (const [name, css] of [
  ['5:1 contrast', 'h1 { color: #6b6b6b !important; font-size: 16px !important }'],
  ['text of the background color', 'h1 { color: #F6F8FA !important }'],
]) {
  test(`the audit reports ${name}`, async ({ page }) => {
    await launchApp(page);
    await page.addStyleTag({ content: css });

    expect(await findAxeViolations(page)).toContainEqual(
      expect.stringMatching(/^color-contrast.*<h1/),
    );
  });
}

for (const [fault, css] of [
  ['small target', 'button { min-height: 0 !important; height: 30px !important }'],
  ['small text', 'h1 { font-size: 12px !important }'],
  ['broken word', 'h1 { width: 40px }'],
  ['text outside its container', 'h1 { width: 40px; white-space: nowrap !important }'],
  ['overlapping text', 'h1 { margin-bottom: -30px !important }'],
] as const) {
  test(`the audit reports ${fault}`, async ({ page }) => {
    await launchApp(page);
    await page.addStyleTag({ content: css });

    expect(await page.evaluate(findLayoutFaults)).toContainEqual(expect.stringContaining(fault));
  });
}
