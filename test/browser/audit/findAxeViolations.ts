import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_OPTIONS: Axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag2aaa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations', 'incomplete'],
};

/** axe skips text that is scrolled out of view, so the viewport must hold the whole screen. */
export async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    // axe treats an SVG shape's bounding box as painted, even for a ring or a cropped picture.
    await page.addStyleTag({ content: 'svg { visibility: hidden }' });
  }
  return page.evaluate(async (options) => {
    const modal = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
    // axe measures no contrast where lines of text cover different elements, even under a panel.
    const coveredScreen = modal && document.getElementById('root');
    coveredScreen?.style.setProperty('visibility', 'hidden');
    const { violations, incomplete } = await axe.run(modal ?? document.body, options);
    coveredScreen?.style.removeProperty('visibility');
    // axe files text of the same color as its background, or under a wrapper, as incomplete.
    const unverifiedContrast = incomplete.filter(({ id }) => id.startsWith('color-contrast'));
    return [...violations, ...unverifiedContrast].flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => {
        const markup = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120);
        return `${id}: ${markup} ${any[0]?.message ?? ''}`;
      }),
    );
  }, AXE_OPTIONS);
}
