import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FindYourFit } from '@/components/preferences/FindYourFit';

export function SettingsFitScreen(): ReactElement {
  return (
    <FindYourFit
      onOpenStep={(step) => router.navigate(`/settings/fit/${step}`)}
      onFinish={() => router.dismissTo('/settings')}
    />
  );
}
