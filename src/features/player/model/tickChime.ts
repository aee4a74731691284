import { COUNTDOWN_SEC } from '@/domain/player/coachLine';
import { getCountdownSec, type Timeline } from '@/domain/player/timeline';
import type { ChimeName } from '@/services/chimes/chimes';

/** The chime for the time that passed between `previous` and `next`, if any. */
export function findTickChime(previous: Timeline, next: Timeline): ChimeName | undefined {
  if (previous.status !== 'playing') return undefined;
  if (next.status === 'finished') return 'sessionEnd';
  if (next.phaseId !== previous.phaseId) return 'phaseEnd';
  const countdownSec = getCountdownSec(next);
  const isNewCount = countdownSec <= COUNTDOWN_SEC && countdownSec < getCountdownSec(previous);
  return isNewCount ? 'count' : undefined;
}
