import type { ReactElement } from 'react';

import { Text, type TextProps } from '../ui/Text';

/** Larger labels would leave no width for the plot. */
const MAX_LABEL_SCALE = 1.4;

type ChartLabelProps = TextProps & { isEmphasized?: boolean };

export function ChartLabel({ isEmphasized, ...textProps }: ChartLabelProps): ReactElement {
  return (
    <Text
      variant={isEmphasized ? 'captionStrong' : 'caption'}
      color={isEmphasized ? 'text' : 'secondaryText'}
      maxScale={MAX_LABEL_SCALE}
      {...textProps}
    />
  );
}
