import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getRemainingNutrients, type Nutrient } from '@/domain/nutrition/nutrients';
import type { Nutrients } from '@/domain/records/customFood';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { UNIT_BY_NUTRIENT } from '../model/foodText';

type NutrientProgressProps = { nutrient: Nutrient; consumed: Nutrients; goals: Nutrients };

export function NutrientProgress({
  nutrient,
  consumed,
  goals,
}: NutrientProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = UNIT_BY_NUTRIENT[nutrient];
  const remaining = getRemainingNutrients(goals, consumed)[nutrient];
  const ratio = remaining > 0 ? consumed[nutrient] / goals[nutrient] : 1;

  return (
    <View accessible style={styles.progress}>
      <Text variant="captionStrong" color="accent">
        {t(`nutrition.nutrients.${nutrient}`)}
      </Text>
      <Text variant={nutrient === 'kcal' ? 'display' : 'subheading'}>
        {t(`nutrition.${unit}.${remaining < 0 ? 'over' : 'left'}`, { amount: Math.abs(remaining) })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t(`nutrition.${unit}.progress`, { amount: consumed[nutrient], goal: goals[nutrient] })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: { gap: 2 },
  track: {
    height: 10,
    marginVertical: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
