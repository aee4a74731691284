import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { PracticeItem } from '@/components/practice/PracticeItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { ListCard } from '@/components/ui/ListCard';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import { useAppSelector } from '@/state/hooks';
import { selectPracticePlan } from '@/state/practicePlan';
import { selectRoutines } from '@/state/routines';
import type { RootState } from '@/state/types';

import { type PanelProps, ScrollingPanel } from './ScrollingPanel';

function selectRoutinePlans(state: RootState): PracticePlan[] {
  return selectRoutines(state).flatMap(
    ({ id }) => selectPracticePlan(state, { sourceType: 'routine', sourceId: id }) ?? [],
  );
}

export function RoutinesPanel({ header }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const plans = useAppSelector(selectRoutinePlans, shallowEqual);
  return (
    <ScrollingPanel header={header}>
      {plans.length === 0 ? (
        <Card>
          <EmptyMessage icon={ListPlus} message={t('routines.empty')} />
        </Card>
      ) : (
        <ListCard>
          {plans.map((plan) => (
            <PracticeItem key={plan.sourceId} plan={plan} />
          ))}
        </ListCard>
      )}
      <Button
        icon={Plus}
        label={t('routines.build')}
        onPress={() => router.navigate('/routines/new')}
      />
    </ScrollingPanel>
  );
}
