import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { PracticeActions } from '@/components/practice/PracticeActions';
import { PracticeMoves } from '@/components/practice/PracticeMoves';
import { PracticeSummary } from '@/components/practice/PracticeSummary';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/state/hooks';
import { selectPracticePlan } from '@/state/practicePlan';
import { selectRoutineById } from '@/state/routines';

import { UnavailableMovesNotice } from '../components/UnavailableMovesNotice';

export function RoutineScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const routine = useAppSelector((state) => selectRoutineById(state, id));
  const plan = useAppSelector((state) =>
    selectPracticePlan(state, { sourceType: 'routine', sourceId: id }),
  );
  if (!routine || !plan) return <NotFoundScreen />;

  return (
    <StackScreen title={routine.name} footer={<PracticeActions plan={plan} />}>
      <PracticeSummary plan={plan} />
      <UnavailableMovesNotice moveIds={routine.moveIds} />
      <Button
        icon={Pencil}
        label={t('routines.edit')}
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/routines/[id]/edit', params: { id } })}
      />
      {plan.steps.length > 0 && <PracticeMoves steps={plan.steps} />}
    </StackScreen>
  );
}
