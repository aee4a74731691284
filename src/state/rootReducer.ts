import { combineSlices } from '@reduxjs/toolkit';

import { lifecycleSlice } from './lifecycleSlice';
import { documentsSlice } from './persistence/documentsSlice';
import { problemsSlice } from './persistence/problemsSlice';

export const rootReducer = combineSlices(documentsSlice, lifecycleSlice, problemsSlice);
