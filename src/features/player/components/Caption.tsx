import type { PropsWithChildren, ReactElement } from 'react';

import { FittedText } from './FittedText';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

const LIST_HEIGHT_RATIO = 1.8;

type CaptionProps = PropsWithChildren<{ texts: readonly string[]; isList?: boolean }>;

export function Caption({ texts, isList, children }: CaptionProps): ReactElement {
  const { isLandscape, captionFontSize, captionHeight } = usePlayerLayout();
  const height = isList ? captionHeight * LIST_HEIGHT_RATIO : captionHeight;
  return (
    <FittedText
      testID="caption"
      variant="bodyStrong"
      texts={texts}
      maxFontSize={captionFontSize}
      boxStyle={isLandscape ? { flex: 1 } : { flexGrow: 0, flexShrink: 0, height }}
    >
      {children}
    </FittedText>
  );
}
