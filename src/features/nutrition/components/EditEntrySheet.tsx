import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import { type MealEntry, MEALS } from '@/domain/records/mealEntry';
import { useAppDispatch } from '@/state/hooks';
import { deleteMealEntry, saveMealEntry, updateMealEntry } from '@/state/mealEntries';

import { PortionSheet } from './PortionSheet';
import { useFoods } from '../hooks/useFoods';
import { getEntryText } from '../model/foodText';

type EditEntrySheetProps = { entry: MealEntry; onClose: () => void };

export function EditEntrySheet({ entry, onClose }: EditEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { findFood } = useFoods();
  const [meal, setMeal] = useState(entry.meal);
  const foodText = getEntryText(entry, findFood(entry.foodId), t);

  function deleteEntry(): void {
    dispatch(deleteMealEntry(entry));
    showSnackbar({
      message: t('nutrition.deleted', { name: foodText.name }),
      onUndo: () => dispatch(saveMealEntry(entry)),
    });
  }

  return (
    <PortionSheet
      foodText={foodText}
      perServing={entry}
      initialServings={entry.servings}
      onSave={(servings) => dispatch(updateMealEntry(entry, { meal, servings }))}
      onDelete={deleteEntry}
      onClose={onClose}
    >
      <SegmentedButtons
        label={t('nutrition.portion.meal')}
        options={MEALS.map((value) => ({ value, label: t(`nutrition.meals.${value}`) }))}
        value={meal}
        onChange={setMeal}
        maxColumnCount={2}
      />
    </PortionSheet>
  );
}
