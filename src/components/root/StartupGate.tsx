import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectIsReady } from '@/state/startup';
import { FONT_ASSETS } from '@/theme/fonts';

/** Keeps the splash screen up until the fonts and the initial state have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStateReady = useAppSelector(selectIsReady);
  const isReady = isStateReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
