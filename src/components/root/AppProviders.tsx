import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/useServices';
import type { AppStore } from '@/state/store';

import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';
import { SnackbarProvider } from '../ui/SnackbarProvider';

export type AppDependencies = { store: AppStore; services: Services };

export function AppProviders({
  store,
  services,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <StartupGate>
          <ThemeProvider>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ThemeProvider>
        </StartupGate>
      </Provider>
    </ServicesContext>
  );
}
