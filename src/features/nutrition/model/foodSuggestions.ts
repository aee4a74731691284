import { COMMON_FOOD_IDS, getBundledFood } from '@/data/foodCatalog';
import type { Food, Portion } from '@/domain/nutrition/food';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import { rankUsualFoods } from '@/domain/nutrition/usualFoods';
import type { MealEntry } from '@/domain/records/mealEntry';

const MAX_USUAL_FOOD_COUNT = 15;
const MAX_CUSTOM_FOOD_COUNT = 5;

type SuggestionSection = 'usual' | 'custom' | 'common';

/** A row of the food list: a section heading, or a food with the servings that "+" logs. */
export type FoodListRow = SuggestionSection | Portion;

/** Lists the meal's usual foods, the first of `customFoods` and common foods, each food once. */
export function listSuggestionRows(
  slot: MealSlot,
  history: readonly MealEntry[],
  customFoods: readonly Food[],
  findFood: (foodId: string) => Food | undefined,
): FoodListRow[] {
  const usualPortions = rankUsualFoods(history, slot)
    .flatMap(({ foodId, servings }) => {
      const food = findFood(foodId);
      return food ? [{ food, servings }] : [];
    })
    .slice(0, MAX_USUAL_FOOD_COUNT);
  const usualFoodIds = new Set(usualPortions.map(({ food }) => food.id));

  function listOtherPortions(foods: readonly Food[]): Portion[] {
    return foods.filter(({ id }) => !usualFoodIds.has(id)).map((food) => ({ food, servings: 1 }));
  }

  const sections: [SuggestionSection, Portion[]][] = [
    ['usual', usualPortions],
    ['custom', listOtherPortions(customFoods).slice(0, MAX_CUSTOM_FOOD_COUNT)],
    ['common', listOtherPortions(COMMON_FOOD_IDS[slot.meal].map(getBundledFood))],
  ];
  return sections.flatMap(([section, portions]) =>
    portions.length > 0 ? [section, ...portions] : [],
  );
}
