import type { TranslationKey } from '@/domain/localization/translationKey';
import { getTotalSec, roundToMinutes } from '@/domain/practice/duration';
import type { NumberRange } from '@/domain/records/fields';

import { type ProgramId, PROGRAMS } from './programs';
import { COVER_MOVE_ID_BY_SESSION } from './sessionCovers';
import { MOVE_IDS_BY_SESSION, type SessionId } from './sessionMoves';
import { getMove } from '../moves/catalog';
import type { MoveId } from '../moves/moveIds';

export type Session = {
  id: SessionId;
  programId: ProgramId;
  nameKey: TranslationKey;
  coverMoveId: MoveId;
  steps: readonly { moveId: MoveId; sec: number }[];
  restSec: number;
};

/** Looks up an id from a route or a stored record, which may be unknown. */
export function findSession(sessionId: string): Session | undefined {
  for (const program of PROGRAMS) {
    const id = program.sessionIds.find((candidateId) => candidateId === sessionId);
    if (!id) continue;
    return {
      id,
      programId: program.id,
      nameKey: `catalog.sessions.${id}.name`,
      coverMoveId: COVER_MOVE_ID_BY_SESSION[id],
      steps: MOVE_IDS_BY_SESSION[id].map((moveId) => ({ moveId, sec: getMove(moveId).defaultSec })),
      restSec: program.restSec,
    };
  }
  return undefined;
}

export function getSession(sessionId: SessionId): Session {
  const session = findSession(sessionId);
  if (!session) throw new Error(`Session "${sessionId}" is not in any program's sessionIds.`);
  return session;
}

/** The lengths of the shortest and the longest of `sessionIds`, in whole minutes. */
export function getMinuteRange(sessionIds: readonly SessionId[]): NumberRange {
  const minuteCounts = sessionIds.map((id) => roundToMinutes(getTotalSec(getSession(id))));
  return { min: Math.min(...minuteCounts), max: Math.max(...minuteCounts) };
}
