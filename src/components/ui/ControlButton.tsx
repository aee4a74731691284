import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ControlButtonProps = {
  icon: LucideIcon;
  /** The accessible name, also when `hidesLabel` is true. */
  label: string;
  hidesLabel?: boolean;
  isPrimary?: boolean;
  /** The disc diameters of the whole row, so that the discs share a center line. */
  sizes: { primary: number; secondary: number };
  /** The width that the control takes before the row distributes the remainder equally. */
  baseWidth?: number;
  /** Makes the control a switch. */
  checked?: boolean;
  onPress: () => void;
};

export function ControlButton({
  icon,
  label,
  hidesLabel,
  isPrimary,
  sizes,
  baseWidth = 0,
  checked,
  onPress,
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  const size = isPrimary ? sizes.primary : sizes.secondary;
  const discSize = { width: size, height: size, marginVertical: (sizes.primary - size) / 2 };
  const iconColor = checked ? 'accent' : 'text';

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      style={[styles.control, { flexBasis: baseWidth }]}
      onPress={onPress}
    >
      <View style={[styles.disc, discSize, isPrimary && styles.primary, checked && styles.checked]}>
        <Icon
          icon={icon}
          size={size * 0.46}
          color={isPrimary ? 'onAccent' : iconColor}
          filled={isPrimary}
        />
      </View>
      {!hidesLabel && (
        <Text variant="captionStrong" align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { flexGrow: 1, alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
  checked: { borderWidth: 2.5, borderColor: colors.accent, backgroundColor: colors.hero },
}));
