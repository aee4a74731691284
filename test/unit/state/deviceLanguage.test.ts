import { expect, test } from 'vitest';

import { syncDeviceLanguage } from '@/state/deviceLanguage';
import { selectProfile } from '@/state/profile';

import { createTestServices } from '../../stand-ins/createTestServices';
import { launchStore, relaunchStore } from '../../stand-ins/launchStore';

test.each([
  ['keeps the chosen language while the device language is unchanged', 'en', 'de'],
  ['adopts a device language that changed between launches', 'fr', 'fr'],
] as const)('%s', async (_title, nextDeviceLanguage, expectedLocale) => {
  const services = createTestServices();
  const store = await launchStore({ profile: { locale: 'de' } }, services);
  await store.dispatch(syncDeviceLanguage());

  services.device.regionalSettings.language = nextDeviceLanguage;
  const relaunchedStore = await relaunchStore(store);
  await relaunchedStore.dispatch(syncDeviceLanguage());

  expect(selectProfile(relaunchedStore.getState()).locale).toBe(expectedLocale);
});
