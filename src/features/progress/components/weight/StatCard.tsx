import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type StatCardProps = {
  label: string;
  value: string;
  detail?: string;
  icon: LucideIcon;
  onPress?: () => void;
};

export function StatCard({ label, value, detail, icon, onPress }: StatCardProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card accessible onPress={onPress} style={[styles.card, !isCompact && styles.columnCard]}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="heading" style={styles.value}>
          {value}
        </Text>
        <Icon icon={icon} color="accent" />
      </View>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </Card>
  );
}

/** Lays `StatCard`s side by side, or stacks them when the layout is compact. */
export function StatCardRow({ children }: PropsWithChildren): ReactElement {
  const { isCompact } = useTheme();
  return <View style={[styles.cards, !isCompact && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  card: { gap: SPACING.xs },
  columnCard: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flex: 1 },
});
