import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { listPlannedPortions, MEAL_PLAN } from '@/data/mealPlan/mealPlan';
import { sumPortions } from '@/domain/nutrition/nutrients';
import { MEALS } from '@/domain/records/mealEntry';
import { MEAL_PLAN_VARIANTS } from '@/domain/records/profile';
import { getWeekdayIndex } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { selectToday } from '@/state/today';
import { useTheme } from '@/theme/useTheme';

import { NutrientTotals } from '../components/NutrientTotals';
import { PlannedMealCard } from '../components/PlannedMealCard';

export function MealPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const variant = useAppSelector(selectProfile).mealPlanVariant ?? 'standard';
  // Day 1 is Monday, so the plan opens on a different day each day of the week.
  const [selectedDay, setSelectedDay] = useState(getWeekdayIndex(today) + 1);
  const planDays = MEAL_PLAN.filter((planDay) => planDay.variant === variant);
  const planDay = planDays.find(({ day }) => day === selectedDay);

  return (
    <StackScreen title={t('mealPlan.title')}>
      <SegmentedButtons
        label={t('mealPlan.variant')}
        options={MEAL_PLAN_VARIANTS.map((value) => ({
          value,
          label: t(`mealPlan.variants.${value}`),
        }))}
        value={variant}
        onChange={(mealPlanVariant) => dispatch(updateProfile({ mealPlanVariant }))}
      />
      <SegmentedButtons
        label={t('mealPlan.daySelector')}
        options={planDays.map(({ day }) => ({ value: day, label: t('mealPlan.day', { day }) }))}
        value={selectedDay}
        onChange={setSelectedDay}
        maxColumnCount={isCompact ? 3 : 4}
      />
      {planDay && (
        <>
          <Card variant="hero">
            <Heading>{t('mealPlan.dayTotal', { day: planDay.day })}</Heading>
            <NutrientTotals totals={sumPortions(listPlannedPortions(planDay, MEALS))} />
          </Card>
          {MEALS.map((meal) => (
            <PlannedMealCard key={meal} planDay={planDay} meal={meal} />
          ))}
        </>
      )}
    </StackScreen>
  );
}
