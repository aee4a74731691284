import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

type IconProps = { icon: LucideIcon; color?: ColorRole; size?: number; filled?: boolean };

/** Always decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 24, filled }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
