import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const SPRING_CONFIG = { duration: 300, dampingRatio: 0.85 };

type TabHighlightProps = { x: number; width: number };

export function TabHighlight({ x, width }: TabHighlightProps): ReactElement {
  const { reduceMotion } = useTheme();
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    width: reduceMotion ? width : withSpring(width, SPRING_CONFIG),
    transform: [{ translateX: reduceMotion ? x : withSpring(x, SPRING_CONFIG) }],
  }));
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.floatingHighlight,
  },
}));
