import i18next from 'i18next';

import { initializeLocalization, type LocaleFiles } from '@/localization/initializeLocalization';
import type { Services } from '@/services/services';
import { selectProfile } from '@/state/profile';
import { addReminderListener } from '@/state/reminders/listener';
import { loadInitialState } from '@/state/startup';
import { type AppStore, createAppStore } from '@/state/store';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** Creates the store, binds the language and the reminders to it and starts loading its state. */
export function initializeApp(
  storage: KeyValueStorage,
  services: Services,
  localeFiles: LocaleFiles,
): AppStore {
  const store = createAppStore(storage, services);

  initializeLocalization(localeFiles, selectProfile(store.getState()).locale);
  store.subscribe(() => {
    const { locale } = selectProfile(store.getState());
    if (locale !== i18next.language) void i18next.changeLanguage(locale);
  });

  store.dispatch(addReminderListener());
  void store.dispatch(loadInitialState());
  return store;
}
