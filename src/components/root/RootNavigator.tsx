import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { useDeviceLanguageSync } from './useDeviceLanguageSync';
import { useReminderEvents } from './useReminderEvents';
import { useTodayRefresh } from './useTodayRefresh';
import { StackNavigator } from '../navigation/StackNavigator';

export function RootNavigator(): ReactElement {
  useTodayRefresh();
  useDeviceLanguageSync();
  useReminderEvents();
  const isOnboarded = useAppSelector((state) => {
    const { disclaimerAccepted, onboardingDone } = selectProfile(state);
    return disclaimerAccepted && onboardingDone;
  });

  return (
    <StackNavigator>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </StackNavigator>
  );
}
