import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { getTextStyle, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Caps the text scale where the width is fixed, such as inside a ring. */
  maxScale?: number;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxScale = Infinity,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, textScale, usesSystemFont } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        getTextStyle(variant, Math.min(textScale, maxScale), usesSystemFont),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
