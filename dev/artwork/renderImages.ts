import { chromium } from '@playwright/test';
import which from 'which';

import { CRANE_CANVAS_SIZE } from '@/components/brand/craneShapes';

import { IMAGE_DEFINITIONS } from './imageDefinitions';

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: which.sync('chromium', { nothrow: true }) ?? undefined,
  });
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
