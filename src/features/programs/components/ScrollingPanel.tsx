import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ScreenScrollArea } from '@/components/navigation/ScreenScrollArea';

/** `header` scrolls with the panel, above its content. */
export type PanelProps = { header: ReactNode };

export function ScrollingPanel({ header, children }: PropsWithChildren<PanelProps>): ReactElement {
  return (
    <ScreenScrollArea paddingTop={2}>
      {header}
      {children}
    </ScreenScrollArea>
  );
}
