import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeEquipment, describeLength } from '@/components/practice/describePractice';
import { startPractice } from '@/components/practice/startPractice';
import { TeacherStill } from '@/components/teacher/TeacherStill';
import { Button } from '@/components/ui/Button';
import { findMove } from '@/data/moves/catalog';
import type { SessionId } from '@/data/sessions/sessionMoves';
import { getSession } from '@/data/sessions/sessions';
import { useAppSelector } from '@/state/hooks';
import { selectPracticePlan } from '@/state/practicePlan';
import { SPACING } from '@/theme/metrics';

import { HeroCard } from './HeroCard';

export function SessionCard({ sessionId }: { sessionId: SessionId }): ReactElement | null {
  const { t } = useTranslation();
  const plan = useAppSelector((state) =>
    selectPracticePlan(state, { sourceType: 'session', sourceId: sessionId }),
  );
  if (!plan) return null;

  const session = getSession(sessionId);
  // The middle step belongs to the main part, so it is characteristic of the session.
  const coverStep = plan.steps[Math.floor(plan.steps.length / 2)];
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
        onPress={() => router.navigate({ pathname: '/sessions/[id]', params: { id: sessionId } })}
        style={styles.lastButton}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // A plain button's own padding already separates its label from the card's edge.
  lastButton: { marginBottom: -SPACING.md },
});
