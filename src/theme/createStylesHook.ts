import { StyleSheet } from 'react-native';

import type { ColorScheme, ThemeColors } from './colors';
import { useTheme } from './useTheme';

/** Returns a hook for the style sheet of the current color scheme, built once per scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(colorScheme: ColorScheme, colors: ThemeColors): Styles {
    return (stylesByScheme[colorScheme] ??= StyleSheet.create(defineStyles(colors)));
  }

  return function useStyles() {
    const { colorScheme, colors } = useTheme();
    return getStyles(colorScheme, colors);
  };
}
