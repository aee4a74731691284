import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { Icon } from './Icon';

type IconBadgeProps = { icon: LucideIcon; size?: number };

/** A decorative icon on a tinted disc. */
export function IconBadge({ icon, size = 44 }: IconBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon icon={icon} color="accent" size={size / 2} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.hero,
  },
}));
