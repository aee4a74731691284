import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppDependencies, AppProviders } from '@/components/root/AppProviders';

const routes = require.context('./app');

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
