import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { getCurrentDate } from '@/services/clock/clock';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import { todayChanged } from './lifecycleSlice';
import { addPersistenceListeners } from './persistence/listeners';
import { createPersistence } from './persistence/persistence';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(storage: KeyValueStorage, services: Services): AppStore {
  const extra: ThunkExtra = { services, persistence: createPersistence(storage) };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addPersistenceListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse the state, which can hold years of records.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  store.dispatch(todayChanged(getCurrentDate(services.clock)));
  return store;
}
