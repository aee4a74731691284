import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { DiscardDialog } from './DiscardDialog';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { ModalPanel } from './ModalPanel';
import { ScrollArea } from './ScrollArea';
import { useHasRoomForFooter } from './useKeyboard';

type SheetProps = PropsWithChildren<{
  title: string;
  /** Pass false when `children` scroll by themselves. The sheet then takes its full height. */
  scrollable?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before `onClose`. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}>;

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  scrollable = true,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const hasRoomForFooter = useHasRoomForFooter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <ModalPanel label={title} placement="bottom" onClose={requestClose}>
      <View style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
      </View>
      {scrollable ? (
        <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
      ) : (
        <View style={[styles.fullHeightContent, { height: windowHeight }]}>{children}</View>
      )}
      {footer && hasRoomForFooter && <View style={styles.footer}>{footer}</View>}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  fullHeightContent: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
