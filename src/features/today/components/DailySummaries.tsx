import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRemainingNutrients, sumNutrients } from '@/domain/nutrition/nutrients';
import { getStepGoalRatio, sumSteps } from '@/domain/steps/stepTotals';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters } from '@/localization/useFormatters';
import { selectGoals } from '@/state/goals';
import { useAppSelector } from '@/state/hooks';
import { selectMealEntriesByDate } from '@/state/mealEntries';
import { selectStepEntriesByDate } from '@/state/stepEntries';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { SummaryTile } from './SummaryTile';

export function DailySummaries({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isCompact } = useTheme();
  const goals = useAppSelector(selectGoals);
  const stepCount = sumSteps(useAppSelector((state) => selectStepEntriesByDate(state, today)));
  const consumed = sumNutrients(useAppSelector((state) => selectMealEntriesByDate(state, today)));
  const remainingKcal = getRemainingNutrients(goals, consumed).kcal;

  return (
    <View style={[styles.tiles, !isCompact && styles.row]}>
      <SummaryTile
        title={t('today.steps')}
        value={formatNumber(stepCount)}
        detail={t('today.ofGoal', { goal: goals.steps })}
        ratio={getStepGoalRatio(stepCount, goals.steps)}
        onPress={() => router.navigate({ pathname: '/progress', params: { section: 'steps' } })}
      />
      <SummaryTile
        title={t(remainingKcal < 0 ? 'nutrition.nutrients.kcal' : 'today.caloriesLeft')}
        value={formatNumber(remainingKcal < 0 ? consumed.kcal : remainingKcal)}
        detail={
          remainingKcal < 0
            ? t('nutrition.kcal.over', { amount: -remainingKcal })
            : t('today.ofGoal', { goal: goals.kcal })
        }
        ratio={Math.min(consumed.kcal / goals.kcal, 1)}
        onPress={() => router.navigate('/nutrition')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
