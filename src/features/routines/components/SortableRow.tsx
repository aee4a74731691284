import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { type Drag, getRowShift } from '../model/dragGeometry';

/** Half the gap between rows. As padding, it is part of each measured height. */
export const ROW_PADDING = SPACING.xs;

const DRAGGED_SCALE = 1.03;
const SHIFT_DURATION_MS = 160;

type SortableRowProps = PropsWithChildren<{
  index: number;
  rowHeights: readonly number[];
  activeDrag: SharedValue<Drag | null>;
  onHeightChange: (height: number) => void;
}>;

export function SortableRow({
  index,
  rowHeights,
  activeDrag,
  onHeightChange,
  children,
}: SortableRowProps): ReactElement {
  const { reduceMotion } = useTheme();

  const animatedStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.fromIndex === index) {
      return { zIndex: 1, transform: [{ translateY: drag.offsetY }, { scale: DRAGGED_SCALE }] };
    }
    const shiftY = drag ? getRowShift(rowHeights, drag, index) : 0;
    const translateY =
      drag && !reduceMotion ? withTiming(shiftY, { duration: SHIFT_DURATION_MS }) : shiftY;
    return { zIndex: 0, transform: [{ translateY }, { scale: 1 }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: ROW_PADDING },
});
