import { resolveLanguage } from '@/domain/localization/language';
import type { Profile } from '@/domain/records/profile';
import { type Browser, test, type ViewportSize } from '@playwright/test';

import { openScenario } from '../../test/browser/support/app';
import { listScenarios, type Scenario } from '../../test/scenarios/scenario';

type Variant = { viewport: ViewportSize; profile: Partial<Profile> };

const VARIANTS: Record<string, Variant> = {
  light: { viewport: { width: 390, height: 844 }, profile: { theme: 'light' } },
  dark: { viewport: { width: 390, height: 844 }, profile: { theme: 'dark' } },
  small: { viewport: { width: 320, height: 568 }, profile: { largeText: true } },
  tall: { viewport: { width: 390, height: 1700 }, profile: { theme: 'light' } },
  smallTall: { viewport: { width: 320, height: 1700 }, profile: { largeText: true } },
  landscape: { viewport: { width: 740, height: 360 }, profile: {} },
  tablet: { viewport: { width: 834, height: 1112 }, profile: {} },
};

const variantNames = (process.env.VARIANTS ?? 'light,dark,small').split(',');
const locale = resolveLanguage([process.env.LOCALE ?? 'en']);

async function captureImageTag(
  browser: Browser,
  scenario: Scenario,
  variantName: string,
): Promise<string> {
  const variant = VARIANTS[variantName];
  if (!variant) throw new Error(`VARIANTS contains the unknown name "${variantName}".`);
  const page = await browser.newPage({ viewport: variant.viewport });
  await openScenario(page, scenario, { ...variant.profile, locale });
  await page.clock.runFor(400);
  const image = await page.screenshot({ animations: 'disabled' });
  await page.close();
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
}

for (const scenario of listScenarios()) {
  test(scenario.name, async ({ browser, page }) => {
    let imageTags = '';
    for (const variantName of variantNames) {
      imageTags += await captureImageTag(browser, scenario, variantName);
    }
    const rowStyle = 'display:inline-flex;align-items:start;gap:12px;padding:12px;background:gray';
    await page.setContent(`<main style="${rowStyle}">${imageTags}</main>`);
    await page.locator('main').screenshot({
      path: `dist/screenshots/${locale}/${scenario.name}.png`,
    });
  });
}
