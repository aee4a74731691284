import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { roundToMinutes } from '@/domain/practice/duration';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectPracticeLogsByDate } from '@/state/practiceLogs';

export function PracticeDoneCard({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const logs = useAppSelector((state) => selectPracticeLogsByDate(state, today));
  if (!logs.some((log) => log.status === 'completed')) return null;

  const practicedSec = logs.reduce((total, log) => total + log.durationSec, 0);
  return (
    <ListCard>
      <ListItem
        leading={<IconBadge icon={Check} />}
        title={t('today.done.title')}
        detail={t('today.done.minutes', { count: roundToMinutes(practicedSec) })}
      />
    </ListCard>
  );
}
