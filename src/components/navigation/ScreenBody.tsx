import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

import { StorageNotice } from '../storage/StorageNotice';
import { ScrollArea } from '../ui/ScrollArea';
import { Snackbar } from '../ui/Snackbar';
import { useHasRoomForFooter } from '../ui/useKeyboard';

export type ScreenContentProps = PropsWithChildren<{
  /** Pass false when `children` scroll by themselves, as a `ScreenList` does. */
  scrollable?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}>;

type ScreenBodyProps = ScreenContentProps & {
  /** The height of whatever covers the bottom of the window. */
  bottomInset: number;
};

/** Lets the last row scroll clear of a snackbar. */
const SCROLL_END_PADDING = 72;

const BottomPaddingContext = createContext(0);

/** The bottom padding that the scrolling content of the current screen needs. */
export function useScreenBottomPadding(): number {
  return use(BottomPaddingContext);
}

export function ScreenBody({
  scrollable = true,
  footer,
  bottomInset,
  children,
}: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasRoomForFooter = useHasRoomForFooter();
  const contentInset = footer ? 0 : bottomInset;
  const paddingBottom = contentInset + SCROLL_END_PADDING;

  return (
    <>
      {isFocused && <StorageNotice />}
      <View style={styles.body}>
        {scrollable ? (
          <ScrollArea contentContainerStyle={[styles.content, { paddingBottom }]}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.body, styles.content]}>
            <BottomPaddingContext value={paddingBottom}>{children}</BottomPaddingContext>
          </View>
        )}
        {isFocused && <Snackbar bottomOffset={contentInset + SPACING.sm} />}
      </View>
      {footer && hasRoomForFooter && (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 2 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
