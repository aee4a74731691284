import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { loadFonts } from '@/components/root/loadFonts';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import { AppRoot } from './AppRoot';
import { initializeApp } from './initializeApp';

export function startApp(storage: KeyValueStorage, services: Services): void {
  void preventAutoHideAsync();
  // Started first, so that the files load while the store and the router are evaluated.
  void loadFonts();
  const localeFiles = require.context('./localization/locales', true, /\.json$/);
  const store = initializeApp(storage, services, localeFiles);
  registerRootComponent(() => <AppRoot store={store} services={services} />);
}
