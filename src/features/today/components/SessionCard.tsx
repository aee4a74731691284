import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeEquipment, describeLength } from '@/components/practice/describePractice';
import { getCoverStep } from '@/components/practice/getCoverStep';
import { startPractice } from '@/components/practice/startPractice';
import { TeacherStill } from '@/components/teacher/TeacherStill';
import { Button } from '@/components/ui/Button';
import { findMove } from '@/data/moves/catalog';
import { findSession } from '@/data/sessions/sessions';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import { SPACING } from '@/theme/metrics';

import { HeroCard } from './HeroCard';

export function SessionCard({ plan }: { plan: PracticePlan }): ReactElement | null {
  const { t } = useTranslation();
  const session = findSession(plan.sourceId);
  if (!session) return null;

  const coverStep = getCoverStep(plan);
  const coverMove = coverStep && findMove(coverStep.moveId);

  return (
    <HeroCard
      overline={t(`catalog.programs.${session.programId}.name`)}
      title={t(session.nameKey)}
      details={[describeLength(plan, t), ...describeEquipment(plan.steps, t)]}
      illustration={coverMove && <TeacherStill move={coverMove} version={coverStep.version} />}
    >
      <Button label={t('common.start')} icon={Play} onPress={() => startPractice(plan)} />
      <Button
        label={t('today.seeMoves')}
        variant="plain"
        onPress={() => router.navigate({ pathname: '/sessions/[id]', params: { id: session.id } })}
        style={styles.lastButton}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // A plain button's own padding already separates its label from the card's edge.
  lastButton: { marginBottom: -SPACING.md },
});
