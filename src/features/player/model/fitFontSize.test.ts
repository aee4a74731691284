import { expect, test } from 'vitest';

import { fitFontSize, MIN_FONT_SIZE } from './fitFontSize';

const BOX = { width: 300, height: 80 };
const LONG_TEXT = 'Shift your weight forward and part your hands slowly.';

test('uses the largest size for a short text', () => {
  expect(fitFontSize(['Rock back.'], BOX, 32)).toBe(32);
});

test('gives several texts the size of the longest', () => {
  const longTextSize = fitFontSize([LONG_TEXT], BOX, 32);

  expect(longTextSize).toBeLessThan(32);
  expect(fitFontSize(['Rock back.', LONG_TEXT], BOX, 32)).toBe(longTextSize);
});

test('shrinks a long word rather than breaking it', () => {
  expect(fitFontSize(['Gleichgewichtsübung'], { width: 240, height: 500 }, 32)).toBe(21);
});

test('wraps Chinese text between characters', () => {
  expect(fitFontSize(['手'.repeat(20)], BOX, 32)).toBe(30);
});

test('never goes below the smallest size', () => {
  expect(fitFontSize([LONG_TEXT.repeat(10)], BOX, 32)).toBe(MIN_FONT_SIZE);
});
