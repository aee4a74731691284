import { describe, expect, test } from 'vitest';

import { getStepGoalRatio, listDailySteps } from './stepTotals';

function buildEntry(date: string, steps: number) {
  return { id: `${date}-${steps}`, date, steps, createdAt: `${date}T10:00:00.000Z` };
}

describe('getStepGoalRatio', () => {
  test.each([
    [0, 0],
    [3000, 0.5],
    [5999, 0.99],
    [6000, 1],
    [50_000, 1],
  ])('converts %s of 6000 steps to %s', (totalSteps, expectedRatio) => {
    expect(getStepGoalRatio(totalSteps, 6000)).toBe(expectedRatio);
  });
});

describe('listDailySteps', () => {
  test('sums each of the last seven days, with 0 for an empty day', () => {
    const entries = [
      buildEntry('2026-12-27', 9000),
      buildEntry('2026-12-28', 4000),
      buildEntry('2027-01-03', 500),
      buildEntry('2027-01-03', 1000),
    ];

    expect(listDailySteps(entries, '2027-01-03').map(({ steps }) => steps)).toEqual([
      4000, 0, 0, 0, 0, 0, 1500,
    ]);
  });
});
