import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/root/AppProviders';
import { initializeApp } from '@/initializeApp';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { createStoredValues, type PartialStoredData } from '../../stand-ins/createStoredValues';
import { createTestServices } from '../../stand-ins/createTestServices';
import { localeFiles } from '../../stand-ins/localeFiles';
import { createRequireContext } from '../../stand-ins/requireContext';

export const routeFiles = createRequireContext('src/app', (filePath) =>
  jest.requireActual(filePath),
);

/** Renders the real routes at `path`, with stand-ins for storage and services. */
export async function renderApp(
  path: string,
  data: PartialStoredData = {},
  services = createTestServices(),
) {
  const storage = createMemoryStorage(createStoredValues(data));
  const store = initializeApp(storage, services, localeFiles);
  render(
    <AppProviders store={store} services={services}>
      <ExpoRoot context={routeFiles} location={path} />
    </AppProviders>,
  );

  /** Advances the clock and the timers together. */
  async function advanceTime(durationMs: number) {
    const tickMs = 100;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += tickMs) {
      services.clock.advanceTime(tickMs);
      await act(() => jest.advanceTimersByTimeAsync(tickMs));
    }
  }

  await advanceTime(200);
  return { store, storage, services, advanceTime };
}
