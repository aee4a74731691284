import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSwitcher } from '@/components/calendar/DateSwitcher';
import { useTabDate } from '@/components/calendar/useTabDate';
import { TabScreen } from '@/components/navigation/TabScreen';
import { CardGrid } from '@/components/ui/CardGrid';
import { IconButton } from '@/components/ui/IconButton';
import { LeadingIcon } from '@/components/ui/LeadingIcon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { type MealEntry, MEALS } from '@/domain/records/mealEntry';
import { useTheme } from '@/theme/useTheme';

import { DaySummaryCard } from '../components/DaySummaryCard';
import { EditEntrySheet } from '../components/EditEntrySheet';
import { MealCard } from '../components/MealCard';
import { useMealEntries } from '../hooks/useMealEntries';

function openMealPlan(): void {
  router.navigate('/nutrition/meal-plan');
}

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { date, today, pastDate, selectDate } = useTabDate();
  const [editedEntry, setEditedEntry] = useState<MealEntry>();
  const { entries } = useMealEntries(date, date);

  return (
    <TabScreen
      title={t('common.tabs.nutrition')}
      actions={
        !isCompact && (
          <IconButton icon={ChefHat} label={t('mealPlan.title')} onPress={openMealPlan} />
        )
      }
    >
      <DateSwitcher date={date} today={today} onChange={selectDate} />
      <DaySummaryCard entries={entries} />
      <CardGrid>
        {MEALS.map((meal) => (
          <MealCard
            key={meal}
            slot={{ date, meal }}
            onAddFood={() =>
              router.navigate({ pathname: '/nutrition/add', params: { meal, date: pastDate } })
            }
            onEditEntry={setEditedEntry}
          />
        ))}
      </CardGrid>
      <ListCard>
        <ListItem
          title={t('mealPlan.title')}
          detail={t('nutrition.diary.mealPlanDetail')}
          leading={<LeadingIcon icon={ChefHat} />}
          onPress={openMealPlan}
        />
        <ListItem
          title={t('nutrition.customFoods.title')}
          detail={t('nutrition.diary.customFoodsDetail')}
          leading={<LeadingIcon icon={NotebookPen} />}
          onPress={() => router.navigate('/nutrition/my-foods')}
        />
      </ListCard>
      <Text variant="caption" color="secondaryText" align="center">
        {t('nutrition.sourceCredit')}
      </Text>
      {editedEntry && (
        <EditEntrySheet entry={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
    </TabScreen>
  );
}
