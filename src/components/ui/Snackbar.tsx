import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { useShowSnackbar, useSnackbarContent } from './SnackbarProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Floats over its parent, so that showing it never moves a list. */
export function Snackbar({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useSnackbarContent();
  const showSnackbar = useShowSnackbar();
  if (!content) return null;

  function undoAction(): void {
    showSnackbar(null);
    content?.onUndo?.();
  }

  return (
    <View role="status" style={[styles.snackbar, { bottom: bottomOffset }]}>
      <Text variant="caption" color="onFloating" style={styles.message}>
        {content.message}
      </Text>
      {content.onUndo && (
        <Touchable onPress={undoAction} style={styles.undoButton}>
          <Text variant="bodyStrong" color="onFloatingAccent">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.floatingHighlight,
    backgroundColor: colors.floating,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: SPACING.sm },
  undoButton: { alignItems: 'center', justifyContent: 'center' },
}));
