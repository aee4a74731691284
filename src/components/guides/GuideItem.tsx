import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import type { Guide, GuideTopic } from '@/data/guides';

import { useArticle } from './useArticle';
import { LeadingIcon } from '../ui/LeadingIcon';
import { ListItem } from '../ui/ListItem';

const ICON_BY_TOPIC: Record<GuideTopic, LucideIcon> = {
  basics: Sprout,
  breathing: Wind,
  joints: PersonStanding,
  nutrition: Apple,
  sleep: Moon,
};

export function GuideItem({ guide }: { guide: Guide }): ReactElement {
  const { title, readingTime } = useArticle(guide);
  return (
    <ListItem
      leading={<LeadingIcon icon={ICON_BY_TOPIC[guide.topic]} />}
      title={title}
      detail={readingTime}
      onPress={() => router.navigate({ pathname: '/guides/[id]', params: { id: guide.id } })}
    />
  );
}
