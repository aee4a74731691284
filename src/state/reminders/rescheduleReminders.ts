import { createSelector } from '@reduxjs/toolkit';

import { MAX_DATE_SHIFT_DAYS, planReminders } from '@/domain/reminders/planReminders';
import { addCalendarDays, listDates, type LocalDate } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/timeZone';
import { DOCUMENTS } from '@/storage/documents';

import { getReminderText } from './reminderText';
import {
  type ReminderProblem,
  reminderProblemChanged,
  selectReminderProblem,
} from './remindersSlice';
import { getPageByDate } from '../pages';
import { changeDocument } from '../persistence/changeDocument';
import { loadDocuments } from '../persistence/loadDocuments';
import { selectDocument, selectIsLoaded } from '../persistence/selectors';
import { selectPracticeLogsByDate } from '../practiceLogs';
import { selectReminderSettings } from '../reminderSettings';
import { selectToday } from '../today';
import type { AppThunk, RootState } from '../types';

/** A recent practice has another date than today if it crossed midnight or the zone changed. */
const selectNearbyDates = createSelector([selectToday], (today) =>
  listDates(addCalendarDays(today, -MAX_DATE_SHIFT_DAYS), 2 * MAX_DATE_SHIFT_DAYS + 1),
);

export function selectNearbyCompletedDates(state: RootState): LocalDate[] {
  return selectNearbyDates(state).filter((date) =>
    selectPracticeLogsByDate(state, date).some(({ status }) => status === 'completed'),
  );
}

/** A null `time` cancels every reminder. */
function replaceSchedule(time: LocalTime | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, reminders } }) => {
    const pages = selectNearbyDates(getState()).map((date) => getPageByDate('practiceLogs', date));
    await dispatch(loadDocuments([DOCUMENTS.reminderSchedule, ...pages]));

    const completedDates = selectNearbyCompletedDates(getState());
    const previousSchedule = selectDocument(getState(), DOCUMENTS.reminderSchedule);
    const schedule = planReminders(previousSchedule, {
      time,
      nowEpochMs: clock.getEpochMs(),
      timeZone: clock.getTimeZone(),
      completedDates,
    });

    // An unchanged schedule is issued again, because a force stop on Android removes its alarms.
    await reminders.replaceSchedule(schedule.pendingOccurrences, getReminderText());
    if (JSON.stringify(schedule) !== JSON.stringify(previousSchedule)) {
      dispatch(changeDocument(DOCUMENTS.reminderSchedule, () => schedule));
    }
    await Promise.all(completedDates.map((date) => reminders.dismissDelivered(date)));
  };
}

function applySettings(): AppThunk<Promise<ReminderProblem | null>> {
  return async (dispatch, getState, { services }) => {
    const { enabled, time } = selectReminderSettings(getState());
    const needsPermission = enabled || selectReminderProblem(getState()) === 'permissionDenied';
    try {
      const isDenied = needsPermission && !(await services.reminders.hasPermission());
      await dispatch(replaceSchedule(enabled && !isDenied ? time : null));
      return isDenied ? 'permissionDenied' : null;
    } catch {
      return 'schedulingFailed';
    }
  };
}

/** Rechecks the permission and replaces the pending reminders. Never rejects. */
export function rescheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Unreadable settings default to disabled, which would cancel the user's reminders.
    if (!selectIsLoaded(getState(), DOCUMENTS.reminder.name)) return;

    const initialProblem = selectReminderProblem(getState());
    const problem = await dispatch(applySettings());
    // The result of a permission request that ended during this run is the newer one.
    const isStale = selectReminderProblem(getState()) !== initialProblem;
    if (!isStale) dispatch(reminderProblemChanged(problem));
  };
}
