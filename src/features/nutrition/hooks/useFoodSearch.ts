import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '@/domain/nutrition/food';
import { createSearchIndex } from '@/domain/search/searchIndex';
import { useLanguage } from '@/localization/useLanguage';

import { getFoodName } from '../model/foodText';

/** Returns the foods that match `query` in the current language, best first. */
export function useFoodSearch<Item extends Food>(
  foods: readonly Item[],
  query: string,
): readonly Item[] {
  const { t } = useTranslation();
  const language = useLanguage();
  // A blank query needs no index, so a background render builds it after the first paint.
  const needsIndex = useDeferredValue(true, false) || query !== '';
  // Explicit, because React Compiler would otherwise rebuild the index whenever `query` changes.
  const index = useMemo(
    () => (needsIndex ? createSearchIndex(foods, (food) => getFoodName(food, t), language) : null),
    [foods, language, needsIndex, t],
  );
  return index?.search(query) ?? foods;
}
