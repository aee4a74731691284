import { MORNING_MOVE_GETTERS } from './morning/morningMoves';
import type { Move } from './move';
import { MOVE_IDS, type MoveId } from './moveIds';
import { SEATED_MOVE_GETTERS } from './seated/seatedMoves';
import { STANDING_MOVE_GETTERS } from './standing/standingMoves';
import { WALKING_MOVE_GETTERS } from './walking/walkingMoves';
import { WALL_MOVE_GETTERS } from './wall/wallMoves';
import { YOGA_MOVE_GETTERS } from './yoga/yogaMoves';

// With inline requires, a move's module is evaluated by the first call of its getter.
const MOVE_GETTERS: Record<MoveId, () => Move> = {
  ...STANDING_MOVE_GETTERS,
  ...SEATED_MOVE_GETTERS,
  ...WALKING_MOVE_GETTERS,
  ...YOGA_MOVE_GETTERS,
  ...MORNING_MOVE_GETTERS,
  ...WALL_MOVE_GETTERS,
};

export function getMove(id: MoveId): Move {
  return MOVE_GETTERS[id]();
}

/** Looks up an id from a route or a stored record, which may be unknown. */
export function findMove(id: string): Move | undefined {
  const knownId = MOVE_IDS.find((moveId) => moveId === id);
  return knownId && getMove(knownId);
}

export function listMoves(): Move[] {
  return MOVE_IDS.map(getMove);
}
