import { createSelector } from '@reduxjs/toolkit';

import { findMove } from '@/data/moves/catalog';
import type { Move } from '@/data/moves/move';
import { findSeason, type Season } from '@/data/seasons';
import { SUGGESTED_SESSION_BY_COMFORT } from '@/data/sessions/programs';
import type { SessionId } from '@/data/sessions/sessionMoves';
import { findSession } from '@/data/sessions/sessions';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import { chooseMoveVersion, type VersionPreferences } from '@/domain/practice/moveVersion';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import type { PlayerStep } from '@/domain/records/playerState';
import type { PracticeSource } from '@/domain/records/practiceLog';
import { hasSeasonEnded } from '@/domain/seasons/enrollments';
import { getWeekdayIndex, type LocalDate } from '@/domain/time/localDate';

import { selectProfile } from './profile';
import { selectRoutineById } from './routines';
import { selectActiveEnrollment } from './seasonEnrollments';
import { selectToday } from './today';
import type { RootState } from './types';

export function getInitialVersion(move: Move, preferences: VersionPreferences): MoveVersion {
  return chooseMoveVersion({ ...move, leavesSeat: move.versions.standard.leavesSeat }, preferences);
}

/** Omits a move that is not in the catalog, which a restored routine can name. */
function createPlayerSteps(
  steps: readonly Omit<PlayerStep, 'version'>[],
  preferences: VersionPreferences,
): PlayerStep[] {
  return steps.flatMap((step) => {
    const move = findMove(step.moveId);
    return move ? [{ ...step, version: getInitialVersion(move, preferences) }] : [];
  });
}

export function selectActiveSeason(state: RootState): Season | undefined {
  return findSeason(selectActiveEnrollment(state)?.seasonId);
}

/** Null on a rest day. */
export function selectPlannedSessionId(state: RootState): SessionId | null {
  const { comfort } = selectProfile(state);
  const season = selectActiveSeason(state);
  if (!season) return SUGGESTED_SESSION_BY_COMFORT[comfort];
  return season.weekPattern[comfort][getWeekdayIndex(selectToday(state))] ?? null;
}

/** Whether the active season has a session on `date`. False for a past date: none shows as missed. */
export function selectHasUpcomingSession(state: RootState, date: LocalDate): boolean {
  const enrollment = selectActiveEnrollment(state);
  if (!enrollment || date < selectToday(state) || hasSeasonEnded(enrollment, date)) return false;
  const weekPattern = selectActiveSeason(state)?.weekPattern[selectProfile(state).comfort];
  return Boolean(weekPattern?.[getWeekdayIndex(date)]);
}

const selectSessionPlan = createSelector(
  [selectProfile, selectActiveSeason, (_state: RootState, sessionId: string) => sessionId],
  (profile, season, sessionId): PracticePlan | undefined => {
    const session = findSession(sessionId);
    if (!session) return undefined;
    const usesEasierVersions =
      season?.usesEasierVersions && season.weekPattern[profile.comfort].includes(session.id);
    const energy = usesEasierVersions ? 'gentle' : profile.energy;
    return {
      sourceType: 'session',
      sourceId: session.id,
      steps: createPlayerSteps(session.steps, { ...profile, energy }),
      restSec: session.restSec,
    };
  },
);

const selectRoutinePlan = createSelector(
  [selectProfile, selectRoutineById],
  (profile, routine): PracticePlan | undefined => {
    if (!routine) return undefined;
    const steps = routine.moveIds.map((moveId) => ({ moveId, sec: routine.workSec }));
    return {
      sourceType: 'routine',
      sourceId: routine.id,
      sourceName: routine.name,
      steps: createPlayerSteps(steps, profile),
      restSec: routine.restSec,
    };
  },
);

/** Undefined for an unknown source. A routine of only unknown moves has no steps. */
export function selectPracticePlan(
  state: RootState,
  { sourceType, sourceId }: PracticeSource,
): PracticePlan | undefined {
  return sourceType === 'session'
    ? selectSessionPlan(state, sourceId)
    : selectRoutinePlan(state, sourceId);
}
