import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { MealEntry } from '@/domain/records/mealEntry';
import { addCalendarDays } from '@/domain/time/localDate';
import { useTheme } from '@/theme/useTheme';

import { MealHeader } from './MealHeader';
import { RepeatMealItem } from './RepeatMealItem';
import { useFoods } from '../hooks/useFoods';
import { useSlotEntries } from '../hooks/useSlotEntries';
import { formatCalories, formatPortion, getEntryText } from '../model/foodText';

type MealCardProps = {
  slot: MealSlot;
  onAddFood: () => void;
  onEditEntry: (entry: MealEntry) => void;
};

export function MealCard({ slot, onAddFood, onEditEntry }: MealCardProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { findFood } = useFoods();
  const entries = useSlotEntries(slot);
  const previousEntries = useSlotEntries({ ...slot, date: addCalendarDays(slot.date, -1) });
  const isEmpty = entries.length === 0;

  return (
    <ListCard>
      <MealHeader
        meal={slot.meal}
        detail={isEmpty ? t('nutrition.diary.emptyMeal') : formatCalories(sumNutrients(entries), t)}
        action={
          <IconButton
            icon={Plus}
            label={t(`nutrition.diary.addFood.${slot.meal}`)}
            variant="primary"
            onPress={onAddFood}
          />
        }
      />
      {entries.map((entry) => {
        const foodText = getEntryText(entry, findFood(entry.foodId), t);
        return (
          <ListItem
            key={entry.id}
            title={foodText.name}
            trailing={isCompact ? null : undefined}
            detail={formatPortion(foodText, entry, entry.servings, t)}
            onPress={() => onEditEntry(entry)}
          />
        );
      })}
      {isEmpty && previousEntries.length > 0 && (
        <RepeatMealItem entries={previousEntries} targetDate={slot.date} />
      )}
    </ListCard>
  );
}
