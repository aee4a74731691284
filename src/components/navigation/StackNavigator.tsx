import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { useTheme } from '@/theme/useTheme';

export function StackNavigator({ children }: PropsWithChildren): ReactElement {
  const { colors, reduceMotion } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {children}
    </Stack>
  );
}
