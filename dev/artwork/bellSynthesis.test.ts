import { describe, expect, test } from 'vitest';

import { synthesizeChime } from './bellSynthesis';
import { CHIME_SCORES } from './chimeScores';

describe.each(Object.entries(CHIME_SCORES))('%s', (_, score) => {
  const magnitudes = synthesizeChime(score).map(Math.abs);

  test('starts and ends near zero, so that it does not click', () => {
    expect(Math.max(...magnitudes.slice(0, 10), ...magnitudes.slice(-10))).toBeLessThan(0.005);
  });

  test('does not clip', () => {
    expect(magnitudes.every((magnitude) => magnitude < 1)).toBe(true);
  });
});
