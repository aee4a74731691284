import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { MealEntry } from '@/domain/records/mealEntry';
import { selectGoals } from '@/state/goals';
import { useAppSelector } from '@/state/hooks';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { NutrientProgress } from './NutrientProgress';

const SECONDARY_NUTRIENTS = ['proteinG', 'fiberG'] as const;

export function DaySummaryCard({ entries }: { entries: readonly MealEntry[] }): ReactElement {
  const { isCompact } = useTheme();
  const goals = useAppSelector(selectGoals);
  const consumed = sumNutrients(entries);

  return (
    <Card variant="hero" style={styles.stack}>
      <NutrientProgress nutrient="kcal" consumed={consumed} goals={goals} />
      <View style={isCompact ? styles.stack : styles.row}>
        {SECONDARY_NUTRIENTS.map((nutrient) => (
          <View key={nutrient} style={!isCompact && styles.column}>
            <NutrientProgress nutrient={nutrient} consumed={consumed} goals={goals} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
