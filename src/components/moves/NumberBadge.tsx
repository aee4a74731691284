import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/localization/useFormatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Text } from '../ui/Text';

const UNSCALED_SIZE = 28;

export function NumberBadge({ value }: { value: number }): ReactElement {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const size = UNSCALED_SIZE * useTheme().textScale;
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Text variant="captionStrong" color="onAccent">
        {formatNumber(value)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
