import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import type { Portion } from '@/domain/nutrition/food';
import {
  createMealEntryDraft,
  type MealEntryDraft,
  type MealSlot,
} from '@/domain/nutrition/mealEntryDraft';
import { useAppDispatch } from '@/state/hooks';
import { addMealEntries, deleteMealEntry } from '@/state/mealEntries';

import { getFoodName } from '../model/foodText';

/** Returns a function that saves `drafts` and shows `message` with Undo. */
export function useLogEntries(): (drafts: readonly MealEntryDraft[], message: string) => void {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();

  return (drafts, message) => {
    const entries = dispatch(addMealEntries(drafts));
    showSnackbar({
      message,
      onUndo: () => entries.forEach((entry) => dispatch(deleteMealEntry(entry))),
    });
  };
}

/** Returns a function that logs one portion in `slot`, with Undo. */
export function useLogPortion(slot: MealSlot): (portion: Portion) => void {
  const { t } = useTranslation();
  const logEntries = useLogEntries();

  return (portion) => {
    const message = t('nutrition.search.added', { name: getFoodName(portion.food, t) });
    logEntries([createMealEntryDraft(portion, slot)], message);
  };
}
