/** The row at `fromIndex` has been dragged down by `offsetY`, or up when it is negative. */
export type Drag = { fromIndex: number; offsetY: number };

/** The dragged row passes a neighbor once it covers more than half of it. */
export function getDropIndex(rowHeights: readonly number[], { fromIndex, offsetY }: Drag): number {
  'worklet';
  const direction = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let dropIndex = fromIndex;
  let neighborHeight = rowHeights[dropIndex + direction];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    dropIndex += direction;
    neighborHeight = rowHeights[dropIndex + direction];
  }
  return dropIndex;
}

/** How far the row at `index` shifts to make room for the dragged row. */
export function getRowShift(rowHeights: readonly number[], drag: Drag, index: number): number {
  'worklet';
  const dropIndex = getDropIndex(rowHeights, drag);
  const draggedHeight = rowHeights[drag.fromIndex] ?? 0;
  if (index > drag.fromIndex && index <= dropIndex) return -draggedHeight;
  if (index < drag.fromIndex && index >= dropIndex) return draggedHeight;
  return 0;
}
