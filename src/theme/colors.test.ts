import { describe, expect, test } from 'vitest';

import { type ColorRole, COLORS_BY_SCHEME } from './colors';

const SURFACES: ColorRole[] = ['page', 'card', 'inset', 'hero'];

const BACKGROUNDS_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['text', SURFACES],
  ['secondaryText', SURFACES],
  ['accent', SURFACES],
  ['destructive', SURFACES],
  ['onAccent', ['accent']],
  ['onFloating', ['floating', 'floatingHighlight']],
  ['onFloatingSecondary', ['floating', 'floatingHighlight']],
  ['onFloatingAccent', ['floating']],
];

/** WCAG relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  test.each(BACKGROUNDS_BY_TEXT_ROLE)('%s reaches 7:1 on its backgrounds', (role, backgrounds) => {
    for (const background of backgrounds) {
      expect(getContrastRatio(colors[role], colors[background]), background).toBeGreaterThan(7);
    }
  });
});
