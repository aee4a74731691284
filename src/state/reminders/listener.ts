import { addListener, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { rescheduleRequested } from './remindersSlice';
import { rescheduleReminders, selectNearbyCompletedDates } from './rescheduleReminders';
import { initialStateLoaded } from '../lifecycleSlice';
import { dataReplaced } from '../persistence/documentsSlice';
import { selectProfile } from '../profile';
import { selectReminderSettings } from '../reminderSettings';
import { selectIsReady } from '../startup';
import { selectTimeZone, selectToday } from '../today';
import type { AppDispatch, RootState } from '../types';

/** Lets the first screen render before the native calls of a reschedule begin. */
export const LAUNCH_DELAY_MS = 1500;

const addAppListener = addListener.withTypes<RootState, AppDispatch>();
const isRescheduleAction = isAnyOf(initialStateLoaded, dataReplaced, rescheduleRequested);

function selectScheduleInputs(state: RootState): unknown[] {
  return [
    selectReminderSettings(state),
    selectProfile(state).locale,
    selectToday(state),
    selectTimeZone(state),
    ...selectNearbyCompletedDates(state),
  ];
}

/** Keeps the pending reminders in step with the state. Localization must be initialized first. */
export function addReminderListener(): UnknownAction {
  let activeRun = Promise.resolve();

  return addAppListener({
    predicate: (action, state, previousState) =>
      selectIsReady(state) &&
      (isRescheduleAction(action) ||
        !shallowEqual(selectScheduleInputs(state), selectScheduleInputs(previousState))),

    effect: async (action, { cancelActiveListeners, delay, dispatch, pause }) => {
      // Runs never overlap, and only the latest of the waiting effects starts one.
      cancelActiveListeners();
      if (initialStateLoaded.match(action)) await delay(LAUNCH_DELAY_MS);
      await pause(activeRun);
      activeRun = dispatch(rescheduleReminders());
    },
  });
}
