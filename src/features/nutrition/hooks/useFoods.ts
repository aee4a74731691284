import { findBundledFood } from '@/data/foodCatalog';
import type { Food } from '@/domain/nutrition/food';
import type { CustomFood } from '@/domain/records/customFood';
import { selectCustomFoods } from '@/state/customFoods';
import { useAppSelector } from '@/state/hooks';
import { useLoadedCollection } from '@/state/useLoadedDocuments';

type Foods = {
  isLoading: boolean;
  /** Newest first. */
  customFoods: readonly CustomFood[];
  findFood(foodId: string): Food | undefined;
};

/** Loads the custom foods and looks up bundled and custom foods alike. */
export function useFoods(): Foods {
  const status = useLoadedCollection('customFoods');
  const customFoods = useAppSelector(selectCustomFoods);
  return {
    isLoading: status === 'loading',
    customFoods: customFoods.toReversed(),
    findFood: (foodId) => findBundledFood(foodId) ?? customFoods.find(({ id }) => id === foodId),
  };
}
