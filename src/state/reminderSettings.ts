import type { ReminderSettings } from '@/domain/records/reminderSettings';
import { DOCUMENTS } from '@/storage/documents';

import { updateFields } from './persistence/changeDocument';
import { selectDocument } from './persistence/selectors';
import type { AppThunk, RootState } from './types';

export function selectReminderSettings(state: RootState): ReminderSettings {
  return selectDocument(state, DOCUMENTS.reminder);
}

export function updateReminderSettings(fields: Partial<ReminderSettings>): AppThunk {
  return updateFields(DOCUMENTS.reminder, fields);
}
