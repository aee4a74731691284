import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

type HeadingProps = TextProps & { level?: 1 | 2 | 3 };

export function Heading({ level = 2, ...textProps }: HeadingProps): ReactElement {
  return <Text role="heading" aria-level={level} variant="subheading" {...textProps} />;
}
