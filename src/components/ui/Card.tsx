import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  variant?: 'plain' | 'hero';
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
};

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  plain: { backgroundColor: colors.card },
  hero: { backgroundColor: colors.hero },
}));
