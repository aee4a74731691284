import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Portion } from '@/domain/nutrition/food';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';

import { PortionSheet } from './PortionSheet';
import { useLogPortion } from '../hooks/useLogEntries';
import { getFoodText } from '../model/foodText';

type LogPortionSheetProps = { portion: Portion; slot: MealSlot; onClose: () => void };

export function LogPortionSheet({ portion, slot, onClose }: LogPortionSheetProps): ReactElement {
  const { t } = useTranslation();
  const logPortion = useLogPortion(slot);
  const { food } = portion;

  return (
    <PortionSheet
      foodText={getFoodText(food, t)}
      perServing={food}
      initialServings={portion.servings}
      onSave={(servings) => logPortion({ food, servings })}
      onClose={onClose}
    />
  );
}
