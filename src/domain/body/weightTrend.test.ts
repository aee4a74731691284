import { describe, expect, test } from 'vitest';

import { getWeightTrend } from './weightTrend';

function buildEntries(weightKgByDate: Record<string, number>) {
  return Object.entries(weightKgByDate).map(([date, weightKg]) => ({ id: date, date, weightKg }));
}

describe('getWeightTrend', () => {
  test.each([
    [70.4, 'steady'],
    [70.45, 'up'],
    [69.8, 'steady'],
    [69.75, 'down'],
  ])('reads %s kg after 70.1 kg as %s', (weightKg, expectedTrend) => {
    const entries = buildEntries({ '2027-01-07': 70.1, '2027-01-08': weightKg });
    expect(getWeightTrend(entries)).toBe(expectedTrend);
  });

  test('compares with the mean rather than the previous entry', () => {
    const entries = buildEntries({ '2027-01-06': 72, '2027-01-07': 70, '2027-01-08': 71 });
    expect(getWeightTrend(entries)).toBe('steady');
  });

  test('includes the seventh day before the latest entry', () => {
    expect(getWeightTrend(buildEntries({ '2027-01-01': 71, '2027-01-08': 70 }))).toBe('down');
  });

  test('returns null when the previous entry is eight days older', () => {
    expect(getWeightTrend(buildEntries({ '2026-12-31': 71, '2027-01-08': 70 }))).toBeNull();
  });

  test('returns null with fewer than two entries', () => {
    expect(getWeightTrend([])).toBeNull();
    expect(getWeightTrend(buildEntries({ '2027-01-08': 70 }))).toBeNull();
  });
});
