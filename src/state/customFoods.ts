import type { CustomFood } from '@/domain/records/customFood';
import { DOCUMENTS } from '@/storage/documents';

import { deleteRecord, saveRecord } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

/** Requires `useLoadedCollection('customFoods')`. */
export function selectCustomFoods(state: RootState): readonly CustomFood[] {
  return selectDocument(state, DOCUMENTS.customFoods);
}

/** Adds `food`, or replaces the food with its id. */
export function saveCustomFood(food: Omit<CustomFood, 'custom'>): AppThunk<CustomFood> {
  return saveRecord(DOCUMENTS.customFoods, { ...food, custom: true });
}

export function deleteCustomFood(id: string): AppThunk {
  return deleteRecord(DOCUMENTS.customFoods, id);
}
