import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { LeadingIcon } from '@/components/ui/LeadingIcon';
import { Text } from '@/components/ui/Text';
import type { Meal } from '@/domain/records/mealEntry';
import { SPACING } from '@/theme/metrics';

const ICON_BY_MEAL = { breakfast: Sunrise, lunch: Sun, dinner: Moon, snack: Apple };

type MealHeaderProps = { meal: Meal; detail: string; action?: ReactNode };

export function MealHeader({ meal, detail, action }: MealHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <LeadingIcon icon={ICON_BY_MEAL[meal]} />
      <View style={styles.titles}>
        <Heading>{t(`nutrition.meals.${meal}`)}</Heading>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
