import type { ReactElement } from 'react';

import { FittedText, type FittedTextProps } from './FittedText';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

const TALL_HEIGHT_RATIO = 1.8;
const LANDSCAPE_FONT_SCALE = 1.5;

type CaptionProps = Pick<FittedTextProps, 'text' | 'alternateTexts' | 'isNumbered'> & {
  isTall?: boolean;
};

export function Caption({ isTall, ...textProps }: CaptionProps): ReactElement {
  const { isLandscape, captionFontSize, captionHeight } = usePlayerLayout();
  const height = isTall ? captionHeight * TALL_HEIGHT_RATIO : captionHeight;
  return (
    <FittedText
      testID="caption"
      variant="bodyStrong"
      maxFontSize={isLandscape ? captionFontSize * LANDSCAPE_FONT_SCALE : captionFontSize}
      boxStyle={isLandscape ? { flex: 1 } : { flexGrow: 0, flexShrink: 0, height }}
      {...textProps}
    />
  );
}
