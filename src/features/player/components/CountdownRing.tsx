import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getRingGeometry } from '@/components/charts/ringGeometry';
import { useTheme } from '@/theme/useTheme';

import { usePhaseClock } from '../hooks/usePhaseClock';
import { usePlayerSelector } from '../hooks/usePlayer';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CountdownRing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const elapsedSec = usePhaseClock();
  const durationSec = usePlayerSelector((timeline) => timeline.phaseDurationSec);
  const { circleProps, circumference } = getRingGeometry(size);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (circumference * elapsedSec.get()) / durationSec,
  }));

  return (
    <View testID="countdown-ring" style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.hairline} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.accent}
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
