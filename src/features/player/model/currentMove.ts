import { findMove } from '@/data/moves/catalog';
import type { Move } from '@/data/moves/move';
import { getCurrentStep } from '@/domain/player/timeline';
import type { PlayerRun } from '@/domain/records/playerState';

/** During a rest, the move that follows it. */
export function getCurrentMove(run: PlayerRun): Move {
  const { moveId } = getCurrentStep(run);
  const move = findMove(moveId);
  if (!move) throw new RangeError(`moveId "${moveId}" is not in the catalog.`);
  return move;
}

/** A stored snapshot or a restored routine can name moves that this version does not have. */
export function isPlayable({ steps }: Pick<PlayerRun, 'steps'>): boolean {
  return steps.length > 0 && steps.every(({ moveId }) => findMove(moveId) !== undefined);
}
