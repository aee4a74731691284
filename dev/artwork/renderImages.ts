import { CRANE_CANVAS_SIZE } from '@/components/brand/craneShapes';
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../chromium';
import { IMAGE_DEFINITIONS } from './imageDefinitions';

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();

  for (const { fileName, sizePx, markup } of IMAGE_DEFINITIONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <svg viewBox="0 0 ${CRANE_CANVAS_SIZE} ${CRANE_CANVAS_SIZE}" style="position: fixed; inset: 0">
        ${markup}
      </svg>`);
    await page.screenshot({ path: `assets/images/${fileName}`, omitBackground: true });
  }

  await browser.close();
}

void renderImages();
