import type { PracticeLog } from '@/domain/records/practiceLog';
import type { SeasonEnrollment } from '@/domain/records/seasonEnrollment';

export function createPracticeLog(date: string, fields: Partial<PracticeLog> = {}): PracticeLog {
  return {
    id: `log-${date}`,
    date,
    sourceType: 'session',
    sourceId: 'seated-1',
    completedMoves: 5,
    totalMoves: 5,
    durationSec: 286,
    status: 'completed',
    ...fields,
  };
}

export function createEnrollment(seasonId: string, startDate: string): SeasonEnrollment {
  return { seasonId, startDate, status: 'active', practicedDates: [] };
}
