import { getTextStyle, type SizedTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/** Body text without a line height, which misaligns a single-line input on iOS. */
export function useInputTextStyle(): SizedTextStyle {
  const { colors, textScale, usesSystemFont } = useTheme();
  const { fontFamily, fontSize } = getTextStyle('body', textScale, usesSystemFont);
  return { color: colors.text, fontFamily, fontSize };
}
