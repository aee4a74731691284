import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

import { getRingGeometry } from './ringGeometry';

type ProgressRingProps = PropsWithChildren<{
  /** From 0 to 1. */
  ratio: number;
  size: number;
  /** Describes the ring in words. Without it, the ring is decorative. */
  label?: string;
}>;

export function ProgressRing({ ratio, size, label, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { circleProps, circumference } = getRingGeometry(size);
  const isDecorative = label === undefined;

  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={label}
      role="img"
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.hairline} />
          {ratio > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.accent}
              strokeDasharray={[circumference * ratio, circumference]}
            />
          )}
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  content: { alignItems: 'center', zIndex: 1 },
});
