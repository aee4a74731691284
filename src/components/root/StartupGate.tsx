import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectIsReady } from '@/state/startup';

import { loadFonts } from './loadFonts';

/** Keeps the splash screen up until the fonts and the initial state have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsReady, setAreFontsReady] = useState(false);
  const isStateReady = useAppSelector(selectIsReady);
  const isReady = isStateReady && areFontsReady;

  useEffect(() => {
    void loadFonts().then(() => setAreFontsReady(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
