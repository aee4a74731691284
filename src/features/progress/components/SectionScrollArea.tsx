import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenBottomPadding } from '@/components/navigation/ScreenBody';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SPACING } from '@/theme/metrics';

/** Scrolls a section below the section picker. It spans the screen's padding, so as not to clip. */
export function SectionScrollArea({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  return (
    <ScrollArea style={styles.area} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  area: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
