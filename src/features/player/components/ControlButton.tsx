import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { usePlayerLayout } from '../hooks/usePlayerLayout';

type ControlButtonProps = {
  icon: LucideIcon;
  /** The accessible name, also when `hidesLabel` is true. */
  label: string;
  hidesLabel?: boolean;
  isPrimary?: boolean;
  /** Makes the control a switch. */
  checked?: boolean;
  onPress: () => void;
};

export function ControlButton({
  icon,
  label,
  hidesLabel,
  isPrimary,
  checked,
  onPress,
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  const { controlSize, playControlSize } = usePlayerLayout();
  const size = isPrimary ? playControlSize : controlSize;
  const discSize = { width: size, height: size, marginVertical: (playControlSize - size) / 2 };
  const iconColor = checked ? 'accent' : 'text';

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      style={[styles.control, !hidesLabel && styles.labeledControl]}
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
  control: { alignItems: 'center' },
  labeledControl: { flex: 1 },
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
