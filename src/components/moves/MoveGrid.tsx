import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type MoveGridProps<Item> = {
  columnCount: number;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
};

/** Lays out move tiles in columns of equal width. */
export function MoveGrid<Item>({
  columnCount,
  items,
  renderItem,
}: MoveGridProps<Item>): ReactElement {
  // Rounded down, because widths that exceed 100% by a rounding error would wrap a row early.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View key={index} style={{ width: `${widthPercent}%` }}>
          {renderItem(item, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
