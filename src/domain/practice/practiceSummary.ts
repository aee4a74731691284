import type { PracticeLog } from '../records/practiceLog';
import type { LocalDate } from '../time/localDate';

type PracticeSummary = { practicedDates: ReadonlySet<LocalDate>; durationSec: number };

/** Counts partial practices as well as completed ones. */
export function summarizePracticeLogs(logs: readonly PracticeLog[]): PracticeSummary {
  return {
    practicedDates: new Set(logs.map(({ date }) => date)),
    durationSec: logs.reduce((total, { durationSec }) => total + durationSec, 0),
  };
}
