import type { ReactElement } from 'react';

import { GuideItem } from '@/components/guides/GuideItem';
import { ListCard } from '@/components/ui/ListCard';
import { getGuideOfDay } from '@/data/guides';
import type { LocalDate } from '@/domain/time/localDate';

export function GuideCard({ today }: { today: LocalDate }): ReactElement {
  return (
    <ListCard>
      <GuideItem guide={getGuideOfDay(today)} />
    </ListCard>
  );
}
