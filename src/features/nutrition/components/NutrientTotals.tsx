import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Nutrient } from '@/domain/nutrition/nutrients';
import type { Nutrients } from '@/domain/records/customFood';
import { SPACING } from '@/theme/metrics';

import { formatNutrient } from '../model/foodText';

const NUTRIENTS: readonly Nutrient[] = ['kcal', 'proteinG', 'fiberG'];

export function NutrientTotals({ totals }: { totals: Nutrients }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {NUTRIENTS.map((nutrient) => (
        <View key={nutrient} accessible style={styles.cell}>
          <Text variant="captionStrong" color="accent">
            {t(`nutrition.nutrients.${nutrient}`)}
          </Text>
          <Text variant="subheading">{formatNutrient(totals, nutrient, t)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
