import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  outlined: 'text',
  primary: 'onAccent',
  tinted: 'accent',
  plain: 'secondaryText',
} satisfies Record<string, ColorRole>;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  size?: number;
  filled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = MIN_TARGET_SIZE,
  filled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={ICON_COLOR_BY_VARIANT[variant]} size={size / 2} filled={filled} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.hero },
  plain: { backgroundColor: 'transparent' },
}));
