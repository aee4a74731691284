import type { Profile } from '@/domain/records/profile';
import { DOCUMENTS } from '@/storage/documents';

import { updateFields } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export function selectProfile(state: RootState): Profile {
  return selectDocument(state, DOCUMENTS.profile);
}

export function updateProfile(fields: Partial<Profile>): AppThunk {
  return updateFields(DOCUMENTS.profile, fields);
}
