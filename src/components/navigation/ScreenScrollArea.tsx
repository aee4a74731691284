import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { useScreenBottomPadding } from './ScreenBody';
import { ScrollArea } from '../ui/ScrollArea';

type ScreenScrollAreaProps = PropsWithChildren<{ paddingTop?: number }>;

/** A scroll view that fills the rest of a screen whose `scrollable` is false. */
export function ScreenScrollArea({ paddingTop, children }: ScreenScrollAreaProps): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  return (
    <ScrollArea
      style={styles.area}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's padding, so that the scroll indicator clears the cards.
  area: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
