import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getMovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

const EXHALED_SCALE = 0.35;

export type BreathDotProps = { schedule: MoveSchedule; elapsedSec: SharedValue<number> };

/** Grows with each inhale and shrinks with each exhale. */
export function BreathDot({ schedule, elapsedSec }: BreathDotProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const { breathLevel } = getMovePhase(schedule, elapsedSec.get());
    return { transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * breathLevel }] };
  });
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.dot, animatedStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.hairline },
  dot: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
