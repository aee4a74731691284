import type { Routine } from '@/domain/records/routine';
import { getCurrentTimestamp } from '@/services/clock/clock';
import { DOCUMENTS } from '@/storage/documents';

import { deleteFavorite } from './favorites';
import { deleteRecord, saveRecord } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export type RoutineInput = Omit<Routine, 'createdAt' | 'updatedAt'>;

export function selectRoutines(state: RootState): readonly Routine[] {
  return selectDocument(state, DOCUMENTS.routines);
}

export function selectRoutineById(state: RootState, id: string): Routine | undefined {
  return selectRoutines(state).find((routine) => routine.id === id);
}

/** Updates the routine with `input.id`, or creates one. Returns the saved routine. */
export function saveRoutine(input: RoutineInput): AppThunk<Routine> {
  return (dispatch, getState, { services }) => {
    const updatedAt = getCurrentTimestamp(services.clock);
    const createdAt = selectRoutineById(getState(), input.id)?.createdAt ?? updatedAt;
    const routine = dispatch(saveRecord(DOCUMENTS.routines, { ...input, createdAt, updatedAt }));
    services.usage.track('routineSaved');
    return routine;
  };
}

/** Also deletes the routine's favorite. Its practice logs stay. */
export function deleteRoutine(id: string): AppThunk {
  return (dispatch) => {
    dispatch(deleteFavorite({ sourceType: 'routine', sourceId: id }));
    dispatch(deleteRecord(DOCUMENTS.routines, id));
  };
}
