import type { MealSlot } from './mealEntryDraft';
import type { MealEntry } from '../records/mealEntry';
import { countCalendarDays } from '../time/localDate';

export type UsualFood = Pick<MealEntry, 'foodId' | 'servings'>;

const SCORE_HALF_LIFE_DAYS = 7;

/**
 * Ranks the foods logged at the meal of `slot` by frequency, weighted toward the date of `slot`.
 * Each result has the servings of the food's latest entry.
 */
export function rankUsualFoods(entries: readonly MealEntry[], slot: MealSlot): UsualFood[] {
  const chronologicalEntries = entries
    .filter((entry) => entry.meal === slot.meal)
    .sort((first, second) => first.date.localeCompare(second.date));

  const statisticsByFoodId = new Map<string, { score: number; servings: number }>();
  for (const { date, foodId, servings } of chronologicalEntries) {
    const weight = 0.5 ** (Math.abs(countCalendarDays(date, slot.date)) / SCORE_HALF_LIFE_DAYS);
    const score = (statisticsByFoodId.get(foodId)?.score ?? 0) + weight;
    statisticsByFoodId.set(foodId, { score, servings });
  }

  return [...statisticsByFoodId]
    .sort(([, first], [, second]) => second.score - first.score)
    .map(([foodId, { servings }]) => ({ foodId, servings }));
}
