import type { ReactElement } from 'react';

import { FittedText, type FittedTextProps } from './FittedText';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

const LIST_HEIGHT_RATIO = 1.8;
const LANDSCAPE_FONT_SCALE = 1.5;

type CaptionProps = Pick<FittedTextProps, 'text' | 'alternateTexts'> & { isList?: boolean };

export function Caption({ isList, ...textProps }: CaptionProps): ReactElement {
  const { isLandscape, captionFontSize, captionHeight } = usePlayerLayout();
  const height = isList ? captionHeight * LIST_HEIGHT_RATIO : captionHeight;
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
