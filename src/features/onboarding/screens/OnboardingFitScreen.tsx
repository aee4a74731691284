import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { FindYourFit } from '@/components/preferences/FindYourFit';
import { useServices } from '@/services/useServices';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

export function OnboardingFitScreen(): ReactElement {
  const { usage } = useServices();
  const dispatch = useAppDispatch();
  const { disclaimerAccepted } = useAppSelector(selectProfile);

  // The root navigator's guards then open Today.
  function finishOnboarding(): void {
    dispatch(updateProfile({ onboardingDone: true }));
    usage.track('onboardingFinished');
  }

  if (!disclaimerAccepted) return <Redirect href="/welcome" />;

  return (
    <FindYourFit
      onOpenStep={(step) => router.navigate(`/welcome/fit/${step}`)}
      onFinish={finishOnboarding}
    />
  );
}
