import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { navigateBack } from '@/components/navigation/navigate';
import { Button } from '@/components/ui/Button';
import { useIsKeyboardVisible } from '@/components/ui/useKeyboard';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import { addCalendarDays } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';

import { FoodPicker } from '../components/FoodPicker';
import { useFoods } from '../hooks/useFoods';
import { useMealEntries } from '../hooks/useMealEntries';
import { useMealSlotParams } from '../hooks/useMealSlotParams';
import { formatCalories } from '../model/foodText';

const HISTORY_DAY_COUNT = 60;

export function FoodSearchScreen(): ReactElement {
  const slot = useMealSlotParams();
  return slot ? <FoodSearch slot={slot} /> : <NotFoundScreen />;
}

function FoodSearch({ slot }: { slot: MealSlot }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const routeParams = useLocalSearchParams();
  const isKeyboardVisible = useIsKeyboardVisible();
  const foods = useFoods();
  const history = useMealEntries(addCalendarDays(slot.date, -HISTORY_DAY_COUNT), slot.date);
  const slotEntries = history.entries.filter(
    ({ date, meal }) => date === slot.date && meal === slot.meal,
  );
  const dateText = formatDate(slot.date, 'weekdayShort');

  return (
    <StackScreen
      title={t(`nutrition.meals.${slot.meal}`)}
      subtitle={joinPhrases(dateText, formatCalories(sumNutrients(slotEntries), t))}
      scrollable={false}
      // Above the keyboard of a small phone, the footer would leave no room for results.
      footer={!isKeyboardVisible && <Button label={t('common.done')} onPress={navigateBack} />}
    >
      {!foods.isLoading && !history.isLoading && (
        <FoodPicker
          slot={slot}
          initialHistory={history.entries}
          slotEntries={slotEntries}
          onCreateFood={(name) =>
            router.navigate({
              pathname: '/nutrition/custom-food',
              params: { ...routeParams, name },
            })
          }
        />
      )}
    </StackScreen>
  );
}
