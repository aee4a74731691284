import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DragHandle } from './DragHandle';
import { ROW_PADDING, SortableRow } from './SortableRow';
import { type Drag, getDropIndex } from '../model/dragGeometry';

type SortableListProps<Item> = {
  items: readonly Item[];
  renderItem: (item: Item, index: number, dragHandle: ReactElement) => ReactElement;
  onReorder: (fromIndex: number, toIndex: number) => void;
};

/** Rows of any height that can be dragged by a handle. Needs a `GestureHandlerRootView` above it. */
export function SortableList<Item extends { key: number }>({
  items,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactElement {
  const activeDrag = useSharedValue<Drag | null>(null);
  const [heightByKey, setHeightByKey] = useState<Record<number, number>>({});
  const rowHeights = items.map(({ key }) => heightByKey[key] ?? 0);

  // The rows keep their drag offsets until the new order is rendered, so they do not jump back.
  useLayoutEffect(() => activeDrag.set(null), [activeDrag, items]);

  function dropRow(drag: Drag): void {
    const dropIndex = getDropIndex(rowHeights, drag);
    if (dropIndex === drag.fromIndex) activeDrag.set(null);
    else onReorder(drag.fromIndex, dropIndex);
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <SortableRow
          key={item.key}
          index={index}
          rowHeights={rowHeights}
          activeDrag={activeDrag}
          onHeightChange={(height) =>
            setHeightByKey((heights) => ({ ...heights, [item.key]: height }))
          }
        >
          {renderItem(
            item,
            index,
            <DragHandle index={index} activeDrag={activeDrag} onDrop={dropRow} />,
          )}
        </SortableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { zIndex: 1, marginVertical: -ROW_PADDING },
});
