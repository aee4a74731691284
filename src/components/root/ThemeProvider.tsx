import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Appearance, Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { COLORS_BY_SCHEME } from '@/theme/colors';
import { SYSTEM_FONT_LANGUAGES } from '@/theme/fonts';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { getTextScale } from '@/theme/typography';
import { useSystemReduceMotion } from '@/theme/useSystemReduceMotion';
import { type Theme, ThemeContext } from '@/theme/useTheme';

/** The window width, divided by the text scale, below which layouts are compact. */
const COMPACT_WIDTH = 340;
/** The content width, divided by the text scale, from which layouts are wide. */
const WIDE_WIDTH = 724;

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const profile = useAppSelector(selectProfile);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemReduceMotion = useSystemReduceMotion();
  const { width, fontScale } = useWindowDimensions();

  const colorScheme = profile.theme === 'system' ? systemColorScheme : profile.theme;
  const colors = COLORS_BY_SCHEME[colorScheme];
  const textScale = getTextScale(profile.largeText, fontScale);
  const theme: Theme = {
    colorScheme,
    colors,
    textScale,
    usesSystemFont: SYSTEM_FONT_LANGUAGES.includes(profile.locale),
    isCompact: width / textScale < COMPACT_WIDTH,
    isWide: Math.min(width, MAX_CONTENT_WIDTH) / textScale >= WIDE_WIDTH,
    reduceMotion: profile.reduceMotion || systemReduceMotion,
  };

  // Native controls, such as the picker's popup, follow the native appearance.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(profile.theme === 'system' ? 'unspecified' : profile.theme);
  }, [profile.theme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
