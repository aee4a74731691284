import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type SummaryTileProps = {
  title: string;
  value: string;
  detail: string;
  ratio: number;
  onPress: () => void;
};

export function SummaryTile({
  title,
  value,
  detail,
  ratio,
  onPress,
}: SummaryTileProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.tile, !isCompact && styles.sharedWidth]}>
      <Text variant="captionStrong" color="secondaryText">
        {title}
      </Text>
      <View style={styles.row}>
        <ProgressRing ratio={ratio} size={44} />
        <View style={styles.sharedWidth}>
          <Text variant="subheading">{value}</Text>
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm, paddingRight: SPACING.sm },
  sharedWidth: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
