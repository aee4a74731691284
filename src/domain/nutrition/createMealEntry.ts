import type { Portion } from './food';
import type { MealEntry } from '../records/mealEntry';

/** One meal of one day. */
export type MealSlot = Pick<MealEntry, 'date' | 'meal'>;

/** The entry holds a snapshot of the food, so a later edit or deletion does not affect it. */
export function createMealEntry(
  id: string,
  { date, meal }: MealSlot,
  { food, servings }: Portion,
): MealEntry {
  const { kcal, proteinG, fiberG } = food;
  const entry = { id, date, meal, foodId: food.id, servings, kcal, proteinG, fiberG };
  return food.custom ? { ...entry, foodName: food.name, servingLabel: food.servingLabel } : entry;
}
