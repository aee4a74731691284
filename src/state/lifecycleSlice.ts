import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/time/localDate';

type LifecycleState = { isReady: boolean; today: LocalDate; timeZone: string };

// `createAppStore` sets `today` from the clock before it returns the store.
const initialState: LifecycleState = { isReady: false, today: '1970-01-01', timeZone: 'UTC' };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    initialStateLoaded(state) {
      state.isReady = true;
    },
    todayChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
    timeZoneChanged(state, action: PayloadAction<string>) {
      state.timeZone = action.payload;
    },
  },
});

export const { initialStateLoaded, timeZoneChanged, todayChanged } = lifecycleSlice.actions;
