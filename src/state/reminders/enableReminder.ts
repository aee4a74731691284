import { getReminderText } from './reminderText';
import { reminderProblemChanged, rescheduleRequested } from './remindersSlice';
import { updateReminderSettings } from '../reminderSettings';
import type { AppThunk } from '../types';

/** Resolves to whether permission is granted. Never rejects. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const isGranted = await services.reminders.requestPermission(getReminderText());
      dispatch(reminderProblemChanged(isGranted ? null : 'permissionDenied'));
      dispatch(rescheduleRequested());
      return isGranted;
    } catch {
      dispatch(reminderProblemChanged('schedulingFailed'));
      return false;
    }
  };
}

/** Enables the reminder if permission is granted. Resolves to whether it did. */
export function enableReminder(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isGranted = await dispatch(requestReminderPermission());
    if (isGranted) dispatch(updateReminderSettings({ enabled: true }));
    return isGranted;
  };
}
