import type { CustomFood } from '@/domain/records/customFood';
import { DOCUMENTS } from '@/storage/documents';

import { deleteRecord, saveRecord } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export type CustomFoodInput = Omit<CustomFood, 'id' | 'custom'> & { id?: string };

/** Requires `useLoadedCollection('customFoods')`. */
export function selectCustomFoods(state: RootState): readonly CustomFood[] {
  return selectDocument(state, DOCUMENTS.customFoods);
}

/** Creates a food or, given `input.id`, updates it or undoes its deletion. */
export function saveCustomFood(input: CustomFoodInput): AppThunk<CustomFood> {
  return (dispatch, _getState, { services }) => {
    const id = input.id ?? services.device.createId();
    return dispatch(saveRecord(DOCUMENTS.customFoods, { ...input, id, custom: true }));
  };
}

export function deleteCustomFood(id: string): AppThunk {
  return deleteRecord(DOCUMENTS.customFoods, id);
}
