import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { useTheme } from '@/theme/useTheme';

/** Omitted in a compact layout, where the row's text needs the width. */
export function SettingIcon({ icon }: { icon: LucideIcon }): ReactElement | null {
  const { isCompact } = useTheme();

  return isCompact ? null : <IconBadge icon={icon} size={40} />;
}
