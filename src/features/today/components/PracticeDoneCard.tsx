import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeItem } from '@/components/practice/PracticeItem';
import { ListCard } from '@/components/ui/ListCard';
import { roundToMinutes } from '@/domain/practice/duration';
import type { PracticePlan } from '@/domain/practice/practicePlan';

import { HeroCard } from './HeroCard';
import { RestingTeacher } from './RestingTeacher';

type PracticeDoneCardProps = {
  practicedSec: number;
  /** Undefined on a rest day. */
  plan: PracticePlan | undefined;
};

export function PracticeDoneCard({ practicedSec, plan }: PracticeDoneCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard
      overline={t('player.end.title')}
      title={t('today.done.title')}
      details={[t('today.done.minutes', { count: roundToMinutes(practicedSec) })]}
      illustration={<RestingTeacher />}
    >
      {plan && (
        <ListCard>
          <PracticeItem plan={plan} showsCover={false} />
        </ListCard>
      )}
    </HeroCard>
  );
}
