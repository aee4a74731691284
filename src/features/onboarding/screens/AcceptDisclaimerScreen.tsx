import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Disclaimer } from '@/components/preferences/Disclaimer';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/state/hooks';
import { updateProfile } from '@/state/profile';

export function AcceptDisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function acceptDisclaimer(): void {
    // A restored profile can have `onboardingDone` set, which would remove the next route.
    dispatch(updateProfile({ disclaimerAccepted: true, onboardingDone: false }));
    router.navigate('/welcome/fit/comfort');
  }

  return (
    <StackScreen
      title={t('onboarding.disclaimerTitle')}
      footer={<Button label={t('onboarding.acceptDisclaimer')} onPress={acceptDisclaimer} />}
    >
      <Disclaimer />
    </StackScreen>
  );
}
