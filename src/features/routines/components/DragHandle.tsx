import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import type { Drag } from '../model/dragGeometry';

/** Below the distance at which a scroll view starts to scroll. */
const ACTIVATION_DISTANCE = 1;

type DragHandleProps = {
  index: number;
  activeDrag: SharedValue<Drag | null>;
  onDrop: (drag: Drag) => void;
};

/** Screen readers skip it: each row has buttons for the same purpose. */
export function DragHandle({ index, activeDrag, onDrop }: DragHandleProps): ReactElement {
  const panGesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      activeDrag.set({ fromIndex: index, offsetY: translationY });
    })
    .onEnd(({ translationY }, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(onDrop, { fromIndex: index, offsetY: translationY });
      else activeDrag.set(null);
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon icon={GripVertical} color="secondaryText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
  },
});
