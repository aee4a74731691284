import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ReminderProblem = 'permissionDenied' | 'schedulingFailed';

type RemindersState = { problem: ReminderProblem | null };

const initialState: RemindersState = { problem: null };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderProblemChanged(state, action: PayloadAction<ReminderProblem | null>) {
      state.problem = action.payload;
    },
  },
  selectors: { selectReminderProblem: (state) => state.problem },
});

export const { reminderProblemChanged } = remindersSlice.actions;
export const { selectReminderProblem } = remindersSlice.selectors;

/** Reschedules after a change that is outside the state, such as to the permission. */
export const rescheduleRequested = createAction('reminders/rescheduleRequested');
