import type { WeightEntry } from '../records/weightEntry';
import { addCalendarDays, type LocalDate } from '../time/localDate';

export const WEIGHT_PERIODS = ['month', 'year', 'all'] as const;
export const MIN_CHART_ENTRY_COUNT = 2;

export type WeightPeriod = (typeof WEIGHT_PERIODS)[number];

const DAY_COUNT_BY_PERIOD = { month: 31, year: 365 };

export function filterByPeriod(
  entries: readonly WeightEntry[],
  period: WeightPeriod,
  today: LocalDate,
): readonly WeightEntry[] {
  if (period === 'all') return entries;
  const startDate = addCalendarDays(today, -DAY_COUNT_BY_PERIOD[period]);
  return entries.filter(({ date }) => date >= startDate);
}

/** The shortest period that has enough entries for a chart. */
export function getDefaultPeriod(entries: readonly WeightEntry[], today: LocalDate): WeightPeriod {
  const shortestPeriod = WEIGHT_PERIODS.find(
    (period) => filterByPeriod(entries, period, today).length >= MIN_CHART_ENTRY_COUNT,
  );
  return shortestPeriod ?? 'month';
}

/**
 * Reduces `entries` (oldest first) to at most `maxCount`: the first, the last, and the entry with
 * the median weight in each bucket between them.
 */
export function downsampleEntries(
  entries: readonly WeightEntry[],
  maxCount: number,
): readonly WeightEntry[] {
  if (entries.length <= maxCount) return entries;

  const innerEntries = entries.slice(1, -1);
  const bucketSize = Math.ceil(innerEntries.length / (maxCount - 2));
  const bucketCount = Math.ceil(innerEntries.length / bucketSize);
  const medianEntries = Array.from({ length: bucketCount }, (_, index) => {
    const bucket = innerEntries
      .slice(index * bucketSize, (index + 1) * bucketSize)
      .sort((first, second) => first.weightKg - second.weightKg);
    return bucket[Math.floor(bucket.length / 2)];
  });
  return [entries[0], ...medianEntries, entries.at(-1)].filter((entry) => entry !== undefined);
}
