import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '@/theme/useTheme';

import { IconBadge } from './IconBadge';

/** The icon at the start of a row. Omitted in a compact layout, where the text needs the width. */
export function LeadingIcon(props: ComponentProps<typeof IconBadge>): ReactElement | null {
  const { isCompact } = useTheme();
  return isCompact ? null : <IconBadge {...props} />;
}
