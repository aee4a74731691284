import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { LeadingIcon } from '@/components/ui/LeadingIcon';

export function SettingIcon({ icon }: { icon: LucideIcon }): ReactElement | null {
  return <LeadingIcon icon={icon} size={40} />;
}
