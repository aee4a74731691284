import { createFavorite, type Favorite, getFavoriteSource } from '@/domain/records/favorite';
import { getSourceKey, type PracticeSource } from '@/domain/records/practiceLog';
import { getCurrentTimestamp } from '@/services/clock/clock';
import { DOCUMENTS } from '@/storage/documents';

import { deleteRecord, saveRecord } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export function selectFavorites(state: RootState): readonly Favorite[] {
  return selectDocument(state, DOCUMENTS.favorites);
}

export function selectIsFavorite(state: RootState, source: PracticeSource): boolean {
  return selectFavorites(state)
    .map(getFavoriteSource)
    .map(getSourceKey)
    .includes(getSourceKey(source));
}

export function deleteFavorite(source: PracticeSource): AppThunk {
  return deleteRecord(DOCUMENTS.favorites, getSourceKey(source));
}

export function toggleFavorite(source: PracticeSource): AppThunk {
  return (dispatch, getState, { services }) => {
    if (selectIsFavorite(getState(), source)) {
      dispatch(deleteFavorite(source));
    } else {
      const favorite = createFavorite(source, getCurrentTimestamp(services.clock));
      dispatch(saveRecord(DOCUMENTS.favorites, favorite));
    }
  };
}
