import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLOR_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  plain: 'accent',
  destructive: 'destructive',
} satisfies Record<string, ColorRole>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT;
  icon?: LucideIcon;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const contentColor = CONTENT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon icon={icon} color={contentColor} size={22} />}
      <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.hairline },
  tinted: { backgroundColor: colors.hero },
  plain: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  destructive: { borderWidth: 1.5, borderColor: colors.destructive },
  label: { flexShrink: 1 },
}));
