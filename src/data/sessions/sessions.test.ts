import { describe, expect, test } from 'vitest';

import { getTotalSec } from '@/domain/practice/duration';

import { PROGRAMS } from './programs';
import { MOVE_IDS_BY_SESSION, type SessionId } from './sessionMoves';
import { findSession, getSession } from './sessions';
import { getMove, listMoves } from '../moves/catalog';

const EXPECTED_LENGTH_BY_SESSION = {
  'flow-1': { minutes: 5, seconds: 4 },
  'flow-2': { minutes: 10, seconds: 6 },
  'flow-3': { minutes: 14, seconds: 58 },
  'flow-4': { minutes: 19, seconds: 38 },
  'seated-1': { minutes: 4, seconds: 46 },
  'seated-2': { minutes: 9, seconds: 46 },
  'seated-3': { minutes: 14, seconds: 40 },
  'seated-4': { minutes: 20, seconds: 2 },
  'walk-1': { minutes: 4, seconds: 58 },
  'walk-2': { minutes: 9, seconds: 14 },
  'walk-3': { minutes: 14, seconds: 58 },
  'walk-4': { minutes: 20, seconds: 22 },
  'yoga-1': { minutes: 4, seconds: 44 },
  'yoga-2': { minutes: 9, seconds: 30 },
  'yoga-3': { minutes: 14, seconds: 40 },
  'yoga-4': { minutes: 20, seconds: 14 },
  'morning-1': { minutes: 5, seconds: 6 },
  'morning-2': { minutes: 9, seconds: 48 },
  'morning-3': { minutes: 14, seconds: 30 },
  'morning-4': { minutes: 19, seconds: 46 },
  'wall-1': { minutes: 5, seconds: 8 },
  'wall-2': { minutes: 9, seconds: 40 },
  'wall-3': { minutes: 14, seconds: 23 },
  'wall-4': { minutes: 19, seconds: 39 },
};

const sessionIds = PROGRAMS.flatMap((program) => program.sessionIds);

function listMoveIds(sessionId: SessionId) {
  return getSession(sessionId).steps.map((step) => step.moveId);
}

test('there are six programs of four sessions', () => {
  expect(PROGRAMS.map((program) => program.sessionIds.length)).toEqual([4, 4, 4, 4, 4, 4]);
});

test('every session belongs to exactly one program', () => {
  expect(sessionIds).toEqual(Object.keys(MOVE_IDS_BY_SESSION));
});

test('the sessions use every move in the catalog and no other', () => {
  expect(new Set(sessionIds.flatMap(listMoveIds))).toEqual(
    new Set(listMoves().map((move) => move.id)),
  );
});

test.each(['flow-5', '', 'constructor'])('the unknown id "%s" has no session', (id) => {
  expect(findSession(id)).toBeUndefined();
});

test.each(PROGRAMS)('the cover of $id is one of its moves', (program) => {
  expect(program.sessionIds.flatMap(listMoveIds)).toContain(program.coverMoveId);
});

test('chair programs contain only chair moves', () => {
  const positions = PROGRAMS.filter((program) => program.position === 'chair')
    .flatMap((program) => program.sessionIds.flatMap(listMoveIds))
    .map((moveId) => getMove(moveId).position);

  expect(new Set(positions)).toEqual(new Set(['chair']));
});

describe.each(sessionIds)('%s', (sessionId) => {
  test('has its planned length', () => {
    const { minutes, seconds } = EXPECTED_LENGTH_BY_SESSION[sessionId];

    expect(getTotalSec(getSession(sessionId))).toBe(minutes * 60 + seconds);
  });

  test('has one of its moves as its cover', () => {
    expect(listMoveIds(sessionId)).toContain(getSession(sessionId).coverMoveId);
  });
});
