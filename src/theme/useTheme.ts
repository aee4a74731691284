import { createContext, use } from 'react';

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './colors';

export type Theme = {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** The app's large text setting times the system's font scale, from 1 to 2. */
  textScale: number;
  usesSystemFont: boolean;
  /** True when the window is too narrow at this text scale for two columns of text. */
  isCompact: boolean;
  /** True when the content is wide enough at this text scale for two columns of cards. */
  isWide: boolean;
  /** True when the app's setting or the system's is on. */
  reduceMotion: boolean;
};

export const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: COLORS_BY_SCHEME.light,
  textScale: 1,
  usesSystemFont: true,
  isCompact: false,
  isWide: false,
  reduceMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
