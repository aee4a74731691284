import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListItem } from '@/components/ui/ListItem';

import { SettingIcon } from './SettingIcon';

type LinkItemProps = { href: Href; icon: LucideIcon; title: string; detail?: string };

export function LinkItem({ href, icon, ...textProps }: LinkItemProps): ReactElement {
  return (
    <ListItem
      leading={<SettingIcon icon={icon} />}
      onPress={() => router.navigate(href)}
      {...textProps}
    />
  );
}
