import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenBottomPadding } from '@/components/navigation/ScreenBody';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SPACING } from '@/theme/metrics';

/** `header` scrolls with the panel, above its content. */
export type PanelProps = { header: ReactNode };

export function ScrollingPanel({ header, children }: PropsWithChildren<PanelProps>): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  return (
    <ScrollArea style={styles.panel} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {header}
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, so that the scroll indicator clears the cards.
  panel: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 2 },
});
