import { combineSlices } from '@reduxjs/toolkit';

import { lifecycleSlice } from './lifecycleSlice';
import { documentsSlice } from './persistence/documentsSlice';
import { problemsSlice } from './persistence/problemsSlice';
import { remindersSlice } from './reminders/remindersSlice';

export const rootReducer = combineSlices(
  documentsSlice,
  lifecycleSlice,
  problemsSlice,
  remindersSlice,
);
