import { describe, expect, test } from 'vitest';

import { downsampleEntries, filterByPeriod, getDefaultPeriod } from './weightSeries';
import { listDates } from '../time/localDate';

const TODAY = '2027-01-08';

function buildEntries(dates: string[]) {
  return dates.map((date, index) => ({ id: date, date, weightKg: 70 + Math.sin(index) }));
}

describe('filterByPeriod', () => {
  const entries = buildEntries(['2026-01-07', '2026-01-08', '2026-12-07', '2026-12-08', TODAY]);

  test.each([
    ['month', '2026-12-08'],
    ['year', '2026-01-08'],
    ['all', '2026-01-07'],
  ] as const)('starts the period %j on %s', (period, expectedDate) => {
    expect(filterByPeriod(entries, period, TODAY)[0]?.date).toBe(expectedDate);
  });
});

describe('getDefaultPeriod', () => {
  test.each([
    ['2027-01-01', 'month'],
    ['2026-06-01', 'year'],
    ['2020-06-01', 'all'],
  ])('with a previous entry on %s returns %j', (previousDate, expectedPeriod) => {
    expect(getDefaultPeriod(buildEntries([previousDate, TODAY]), TODAY)).toBe(expectedPeriod);
  });
});

describe('downsampleEntries', () => {
  const entries = buildEntries(listDates('2017-01-08', 3653));

  test('keeps every entry up to maxCount', () => {
    expect(downsampleEntries(entries.slice(0, 64), 64)).toEqual(entries.slice(0, 64));
  });

  test.each([65, 126, 127, 3653])('reduces %s entries to at most maxCount', (entryCount) => {
    expect(downsampleEntries(entries.slice(0, entryCount), 64).length).toBeLessThanOrEqual(64);
  });

  test('keeps the first entry, the median of each bucket and the last entry', () => {
    const weights = [80, 71, 79, 70, 60, 62, 61, 50];
    const input = weights.map((weightKg, index) => ({
      id: `${index}`,
      date: `2027-01-0${index + 1}`,
      weightKg,
    }));

    expect(downsampleEntries(input, 4).map(({ weightKg }) => weightKg)).toEqual([80, 71, 61, 50]);
  });
});
