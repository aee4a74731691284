import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { PracticeActions } from '@/components/practice/PracticeActions';
import { PracticeMoves } from '@/components/practice/PracticeMoves';
import { PracticeSummary } from '@/components/practice/PracticeSummary';
import { SensitiveAreasItem } from '@/components/preferences/SensitiveAreasItem';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { findSession } from '@/data/sessions/sessions';
import { useAppSelector } from '@/state/hooks';
import { selectPracticePlan } from '@/state/practicePlan';

export function SessionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = findSession(id);
  const plan = useAppSelector((state) =>
    selectPracticePlan(state, { sourceType: 'session', sourceId: id }),
  );
  if (!session || !plan) return <NotFoundScreen />;

  return (
    <StackScreen
      title={t(session.nameKey)}
      subtitle={t(`catalog.programs.${session.programId}.name`)}
      footer={<PracticeActions plan={plan} />}
    >
      <PracticeSummary plan={plan} description={t(`catalog.sessions.${session.id}.description`)} />
      <ListCard>
        <SensitiveAreasItem />
      </ListCard>
      <PracticeMoves steps={plan.steps} />
      <Button
        icon={Copy}
        label={t('programs.overview.copy')}
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/routines/new', params: { sessionId: id } })}
      />
    </StackScreen>
  );
}
