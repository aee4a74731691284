import type { Food, Portion } from './food';
import type { MealEntry } from '../records/mealEntry';

/** One meal of one day. */
export type MealSlot = Pick<MealEntry, 'date' | 'meal'>;

/** A meal entry that has not been saved yet. */
export type MealEntryDraft = Omit<MealEntry, 'id'>;

/** The draft holds a snapshot of the food, so a later edit or deletion does not affect it. */
export function createMealEntryDraft(
  { food, servings }: Portion,
  { date, meal }: MealSlot,
): MealEntryDraft {
  const { kcal, proteinG, fiberG } = food;
  const draft = { date, meal, foodId: food.id, servings, kcal, proteinG, fiberG };
  return food.custom ? { ...draft, foodName: food.name, servingLabel: food.servingLabel } : draft;
}

/** Copies an entry to `date` with the figures of `currentFood`, or its own if that was deleted. */
export function copyMealEntry(
  { id: _id, ...snapshot }: MealEntry,
  date: MealEntry['date'],
  currentFood: Food | undefined,
): MealEntryDraft {
  const { meal, servings } = snapshot;
  return currentFood
    ? createMealEntryDraft({ food: currentFood, servings }, { date, meal })
    : { ...snapshot, date };
}
