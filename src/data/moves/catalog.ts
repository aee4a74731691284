import { MORNING_MOVES } from './morning/morningMoves';
import type { Move } from './move';
import { MOVE_IDS, type MoveId } from './moveIds';
import { SEATED_MOVES } from './seated/seatedMoves';
import { STANDING_MOVES } from './standing/standingMoves';
import { WALKING_MOVES } from './walking/walkingMoves';
import { WALL_MOVES } from './wall/wallMoves';
import { YOGA_MOVES } from './yoga/yogaMoves';

/** In the order of `MOVE_IDS`. */
export const MOVES: readonly Move[] = [
  ...STANDING_MOVES,
  ...SEATED_MOVES,
  ...WALKING_MOVES,
  ...YOGA_MOVES,
  ...MORNING_MOVES,
  ...WALL_MOVES,
].sort((a, b) => MOVE_IDS.indexOf(a.id) - MOVE_IDS.indexOf(b.id));

/** Looks up an id from a route or a stored record, which may be unknown. */
export function findMove(id: string): Move | undefined {
  return MOVES.find((move) => move.id === id);
}

export function getMove(id: MoveId): Move {
  const move = findMove(id);
  if (!move) throw new Error(`Move "${id}" is not in any program's move list.`);
  return move;
}
