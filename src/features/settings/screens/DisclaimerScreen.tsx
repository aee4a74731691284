import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Disclaimer } from '@/components/preferences/Disclaimer';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('settings.disclaimer')}>
      <Disclaimer />
    </StackScreen>
  );
}
