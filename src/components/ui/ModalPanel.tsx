import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useId,
} from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/createStylesHook';
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { doubleTapGuard } from './doubleTapGuard';
import { registerOpenModal } from './openModals';

export type ModalPanelProps = Pick<ModalProps, 'visible' | 'onDismiss'> &
  PropsWithChildren<{
    /** The accessible name. */
    label: string;
    placement: 'bottom' | 'center';
    /** Called for Android's Back, the screen reader's escape gesture and a tap on the scrim. */
    onClose: () => void;
  }>;

const IsInsideModalContext = createContext(false);

export function useIsInsideModal(): boolean {
  return use(IsInsideModalContext);
}

/** The base of `Sheet` and `Dialog`. It is open for as long as it is mounted. */
export function ModalPanel({
  label,
  placement,
  onClose,
  children,
  ...modalProps
}: ModalPanelProps): ReactElement {
  const { reduceMotion } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimId = useId();
  const isAtBottom = placement === 'bottom';

  useEffect(() => registerOpenModal(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reduceMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      {...modalProps}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onTouchStart={doubleTapGuard.recordTouch}
          onResponderRelease={() => {
            if (doubleTapGuard.acceptPress(scrimId)) onClose();
          }}
        />
        <View
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.frame,
            isAtBottom ? styles.bottomFrame : styles.centerFrame,
            { paddingTop: insets.top + SPACING.lg },
            !isAtBottom && { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <View
            style={[
              styles.panel,
              isAtBottom ? styles.bottomPanel : styles.centerPanel,
              isAtBottom && { paddingBottom: insets.bottom },
            ]}
          >
            <IsInsideModalContext value>{children}</IsInsideModalContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottomFrame: { justifyContent: 'flex-end' },
  centerFrame: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  bottomPanel: {
    maxWidth: MAX_SHEET_WIDTH,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  centerPanel: { maxWidth: 440 },
}));
