import { initialStateLoaded } from './lifecycleSlice';
import { endStalePractice } from './playerSnapshot';
import { refreshToday } from './today';
import type { AppThunk, RootState } from './types';

export function selectIsReady(state: RootState): boolean {
  return state.lifecycle.isReady;
}

/** Resolves when the documents that Today needs are read. A storage failure does not reject it. */
export function loadInitialState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(refreshToday());
    await dispatch(endStalePractice());
    dispatch(initialStateLoaded());
    void persistence.runExclusive((storage) => storage.removeStaleGenerations());
  };
}
