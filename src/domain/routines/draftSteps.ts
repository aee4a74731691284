import { MAX_ROUTINE_MOVE_COUNT } from '../records/routine';

/** `key` identifies a step through reordering, because a routine can repeat a `moveId`. */
export type DraftStep = { key: number; moveId: string };

export function getRemainingCapacity(steps: readonly DraftStep[]): number {
  return MAX_ROUTINE_MOVE_COUNT - steps.length;
}

/** Inserts at `index` as many of `moveIds` as the remaining capacity allows. */
export function insertSteps(
  steps: readonly DraftStep[],
  index: number,
  moveIds: readonly string[],
): DraftStep[] {
  const firstKey = Math.max(0, ...steps.map((step) => step.key)) + 1;
  const newSteps = moveIds
    .slice(0, getRemainingCapacity(steps))
    .map((moveId, offset) => ({ key: firstKey + offset, moveId }));
  return steps.toSpliced(index, 0, ...newSteps);
}

export function reorderSteps(
  steps: readonly DraftStep[],
  fromIndex: number,
  toIndex: number,
): DraftStep[] {
  const reorderedSteps = [...steps];
  const movedSteps = reorderedSteps.splice(fromIndex, 1);
  return reorderedSteps.toSpliced(toIndex, 0, ...movedSteps);
}
