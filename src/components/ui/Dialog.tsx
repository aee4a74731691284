import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Heading } from './Heading';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

export type DialogProps = Omit<ModalPanelProps, 'label' | 'placement'> & {
  title: string;
  message: string;
  /** The buttons, stacked below the content. */
  actions: ReactNode;
};

/** A centered dialog. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  children,
  ...panelProps
}: DialogProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <ModalPanel label={title} placement="center" {...panelProps}>
      <ScrollArea contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        <Heading variant={isCompact ? 'subheading' : 'heading'}>{title}</Heading>
        <Text color="secondaryText">{message}</Text>
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollArea>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.xl },
  compactContent: { padding: SPACING.lg },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
