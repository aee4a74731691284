import type { PropsWithChildren, ReactElement } from 'react';

import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Touchable, type TouchableProps } from '../ui/Touchable';

type RadioCardProps = PropsWithChildren<Omit<TouchableProps, 'children'>> & { checked: boolean };

/** One option of a radio group. `children` must include a `SelectionMark`. */
export function RadioCard({ checked, style, ...touchableProps }: RadioCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      style={[styles.card, checked && styles.checked, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.hero },
}));
