import { removeFloatingPointError } from '../numbers/arithmetic';
import type { WeightEntry } from '../records/weightEntry';
import { addCalendarDays, DAYS_PER_WEEK } from '../time/localDate';

export type WeightTrend = 'steady' | 'up' | 'down';

const STEADY_TOLERANCE_KG = 0.3;

/**
 * Compares the latest of `entries` (oldest first) with the mean of the seven calendar days before
 * it. Returns null when those days have no entry.
 */
export function getWeightTrend(entries: readonly WeightEntry[]): WeightTrend | null {
  const latestEntry = entries.at(-1);
  if (!latestEntry) return null;

  const startDate = addCalendarDays(latestEntry.date, -DAYS_PER_WEEK);
  const priorEntries = entries.filter(({ date }) => date >= startDate && date < latestEntry.date);
  if (priorEntries.length === 0) return null;

  const meanKg =
    priorEntries.reduce((sum, { weightKg }) => sum + weightKg, 0) / priorEntries.length;
  const differenceKg = removeFloatingPointError(latestEntry.weightKg - meanKg);
  if (Math.abs(differenceKg) <= STEADY_TOLERANCE_KG) return 'steady';
  return differenceKg > 0 ? 'up' : 'down';
}
