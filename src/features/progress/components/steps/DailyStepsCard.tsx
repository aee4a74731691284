import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getStepGoalRatio } from '@/domain/steps/stepTotals';
import { useFormatters } from '@/localization/useFormatters';
import { selectGoals } from '@/state/goals';
import { useAppSelector } from '@/state/hooks';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const QUICK_ADD_STEP_COUNTS = [500, 1000];
const RING_SIZE = 128;
const RING_CENTER_SIZE = 104;
const MAX_RING_TEXT_SCALE = 1.3;

type DailyStepsCardProps = {
  totalSteps: number;
  onQuickAdd: (steps: number) => void;
  onCustomAdd: () => void;
};

export function DailyStepsCard({
  totalSteps,
  onQuickAdd,
  onCustomAdd,
}: DailyStepsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { steps: goal } = useAppSelector(selectGoals);
  const ratio = getStepGoalRatio(totalSteps, goal);
  const percent = formatPercent(ratio);
  const align = isCompact ? 'center' : undefined;

  function quickAddSteps(steps: number): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onQuickAdd(steps);
  }

  return (
    <Card variant="hero">
      <View style={[styles.summary, !isCompact && styles.summaryRow]}>
        <ProgressRing
          ratio={ratio}
          size={RING_SIZE}
          label={t('progress.steps.ringDescription', { total: totalSteps, goal, percent })}
        >
          <View style={styles.ringCenter}>
            <Text variant="heading" color="accent" maxScale={MAX_RING_TEXT_SCALE}>
              {percent}
            </Text>
          </View>
        </ProgressRing>
        <View accessible style={styles.totals}>
          <Text variant="display" align={align}>
            {formatNumber(totalSteps)}
          </Text>
          <Text color="secondaryText" align={align}>
            {t('progress.steps.ofGoal', { count: goal })}
          </Text>
          {totalSteps >= goal && (
            <Text variant="bodyStrong" color="accent" align={align}>
              {t('progress.steps.goalReached')}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          {QUICK_ADD_STEP_COUNTS.map((steps) => (
            <Button
              key={steps}
              label={t('progress.steps.quickAdd', { steps })}
              aria-label={t('progress.steps.quickAddLabel', { count: steps })}
              variant="secondary"
              onPress={() => quickAddSteps(steps)}
              style={styles.quickAddButton}
            />
          ))}
        </ButtonRow>
        <Button label={t('progress.steps.add')} icon={Plus} onPress={onCustomAdd} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  summaryRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  ringCenter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_CENTER_SIZE,
    height: RING_CENTER_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  totals: { flexShrink: 1 },
  actions: { gap: SPACING.sm },
  quickAddButton: { minWidth: 120, paddingHorizontal: SPACING.sm, backgroundColor: colors.card },
}));
