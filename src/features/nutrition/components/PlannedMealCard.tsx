import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { listPlannedPortions, type MealPlanDay } from '@/data/mealPlan/mealPlan';
import { createMealEntryDraft } from '@/domain/nutrition/mealEntryDraft';
import { sumPortions } from '@/domain/nutrition/nutrients';
import type { Meal } from '@/domain/records/mealEntry';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

import { MealHeader } from './MealHeader';
import { useLogEntries } from '../hooks/useLogEntries';
import { useMealEntries } from '../hooks/useMealEntries';
import { formatCalories, formatPortion, getFoodText } from '../model/foodText';

type PlannedMealCardProps = { planDay: MealPlanDay; meal: Meal };

export function PlannedMealCard({ planDay, meal }: PlannedMealCardProps): ReactElement {
  const { t } = useTranslation();
  const logEntries = useLogEntries();
  const today = useAppSelector(selectToday);
  const { entries } = useMealEntries(today, today);
  const portions = listPlannedPortions(planDay, [meal]);
  const isLogged = portions.every(({ food }) =>
    entries.some((entry) => entry.meal === meal && entry.foodId === food.id),
  );

  function logMeal(): void {
    const drafts = portions.map((portion) => createMealEntryDraft(portion, { date: today, meal }));
    logEntries(drafts, t('mealPlan.mealLogged'));
  }

  return (
    <ListCard>
      <MealHeader meal={meal} detail={formatCalories(sumPortions(portions), t)} />
      <View style={styles.dish}>
        <Heading level={3}>{t(`mealPlan.dishes.${planDay.dishIds[meal]}`)}</Heading>
        {portions.map(({ food, servings }) => {
          const foodText = getFoodText(food, t);
          return (
            <View key={food.id} accessible>
              <Text>{foodText.name}</Text>
              <Text variant="caption" color="secondaryText">
                {formatPortion(foodText, food, servings, t)}
              </Text>
            </View>
          );
        })}
        {isLogged ? (
          <View style={styles.loggedStatus}>
            <Icon icon={CircleCheck} color="accent" />
            <Text variant="bodyStrong" color="accent" style={styles.loggedText}>
              {t('mealPlan.alreadyLogged')}
            </Text>
          </View>
        ) : (
          <Button label={t('mealPlan.logMeal')} variant="tinted" icon={Plus} onPress={logMeal} />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  dish: { gap: SPACING.md, paddingVertical: SPACING.md },
  loggedStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
  },
  loggedText: { flexShrink: 1 },
});
