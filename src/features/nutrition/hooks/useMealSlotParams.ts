import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import { MealEntrySchema } from '@/domain/records/mealEntry';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';

const MealSlotSchema = v.pick(MealEntrySchema, ['date', 'meal']);

/**
 * Reads the route's `meal` and `date` parameters. Without `date`, the slot follows today across
 * midnight. Returns undefined for an invalid meal or an invalid or future date.
 */
export function useMealSlotParams(): MealSlot | undefined {
  const today = useAppSelector(selectToday);
  const { meal, date } = useLocalSearchParams();
  const result = v.safeParse(MealSlotSchema, { meal, date: date ?? today });
  return result.success && result.output.date <= today ? result.output : undefined;
}
