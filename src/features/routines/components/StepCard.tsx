import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MoveThumbnail } from '@/components/moves/MoveThumbnail';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { findMove } from '@/data/moves/catalog';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type StepCardProps = {
  moveId: string;
  index: number;
  isLast: boolean;
  dragHandle: ReactElement;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onRestore: () => void;
};

export function StepCard({
  moveId,
  index,
  isLast,
  dragHandle,
  onMove,
  onRemove,
  onRestore,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const showSnackbar = useShowSnackbar();
  const name = t(findMove(moveId)?.nameKey ?? 'routines.unavailable.name');

  function moveStep(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('routines.moves.moved', { name, number: toIndex + 1 }),
    );
  }

  function removeStep(): void {
    onRemove();
    showSnackbar({ message: t('routines.moves.removed', { name }), onUndo: onRestore });
  }

  return (
    <Card style={styles.card}>
      {!isCompact && <MoveThumbnail moveId={moveId} width={72} height={88} />}
      <View style={styles.content}>
        <Text variant="bodyStrong" style={styles.name}>
          {t('routines.moves.numberedName', { number: index + 1, name })}
        </Text>
        <View style={styles.buttons}>
          <IconButton
            icon={ArrowUp}
            label={t('routines.moves.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveStep(index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('routines.moves.moveDown', { name })}
            disabled={isLast}
            onPress={() => moveStep(index + 1)}
          />
          <IconButton
            icon={X}
            label={t('routines.moves.remove', { name })}
            onPress={removeStep}
            style={styles.lastButton}
          />
          {dragHandle}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1, gap: SPACING.sm },
  name: { paddingRight: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  lastButton: { marginRight: 'auto' },
});
