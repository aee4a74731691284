import type { TFunction } from 'i18next';

import type { Food } from '@/domain/nutrition/food';
import type { MealEntryDraft } from '@/domain/nutrition/mealEntryDraft';
import { type Nutrient, sumNutrients } from '@/domain/nutrition/nutrients';
import type { Nutrients } from '@/domain/records/customFood';
import { joinPhrases } from '@/localization/formatters';

export type FoodText = { name: string; serving: string; servingGrams?: number };

export const UNIT_BY_NUTRIENT = { kcal: 'kcal', proteinG: 'grams', fiberG: 'grams' } as const;

export function formatNutrient(nutrients: Nutrients, nutrient: Nutrient, t: TFunction): string {
  return t(`nutrition.${UNIT_BY_NUTRIENT[nutrient]}.amount`, { amount: nutrients[nutrient] });
}

export function formatCalories(nutrients: Nutrients, t: TFunction): string {
  return formatNutrient(nutrients, 'kcal', t);
}

/** A key read from JSON is a plain string, which `t` accepts only with a default value. */
function translateCatalogKey(key: string, t: TFunction): string {
  return t(key, { defaultValue: key });
}

export function getFoodName(food: Food, t: TFunction): string {
  return food.custom ? food.name : translateCatalogKey(food.nameKey, t);
}

export function getFoodText(food: Food, t: TFunction): FoodText {
  const name = getFoodName(food, t);
  return food.custom
    ? { name, serving: food.servingLabel || t('nutrition.serving.default') }
    : { name, serving: translateCatalogKey(food.servingLabel, t), servingGrams: food.grams };
}

/** The entry's snapshot takes precedence over `food`, which may have been renamed or deleted. */
export function getEntryText(
  entry: MealEntryDraft,
  food: Food | undefined,
  t: TFunction,
): FoodText {
  if (food && entry.foodName === undefined) return getFoodText(food, t);
  return {
    name: entry.foodName ?? t('nutrition.unknownFood'),
    serving: entry.servingLabel || t('nutrition.serving.default'),
  };
}

/** Such as "2 × 1 slice · 72 g · 182 kcal". */
export function formatPortion(
  { serving, servingGrams }: FoodText,
  perServing: Nutrients,
  servings: number,
  t: TFunction,
): string {
  return joinPhrases(
    servings === 1 ? serving : t('nutrition.serving.multiple', { servings, serving }),
    servingGrams
      ? t('nutrition.grams.amount', { amount: Math.round(servingGrams * servings) })
      : '',
    formatCalories(sumNutrients([{ ...perServing, servings }]), t),
  );
}
