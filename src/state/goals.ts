import type { Goals } from '@/domain/records/goals';
import { DOCUMENTS } from '@/storage/documents';

import { updateFields } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export function selectGoals(state: RootState): Goals {
  return selectDocument(state, DOCUMENTS.goals);
}

export function updateGoals(fields: Partial<Goals>): AppThunk {
  return updateFields(DOCUMENTS.goals, fields);
}
