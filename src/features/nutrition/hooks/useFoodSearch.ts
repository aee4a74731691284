import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/domain/localization/language';
import type { Food } from '@/domain/nutrition/food';
import { createSearchIndex } from '@/domain/search/searchIndex';

import { getFoodName } from '../model/foodText';

/** Returns the foods that match `query` in the current language, best first. */
export function useFoodSearch<Item extends Food>(foods: readonly Item[], query: string): Item[] {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  // Explicit, because React Compiler would otherwise rebuild the index whenever `query` changes.
  const index = useMemo(
    () => createSearchIndex(foods, (food) => getFoodName(food, t), language),
    [foods, language, t],
  );
  return index.search(query);
}
