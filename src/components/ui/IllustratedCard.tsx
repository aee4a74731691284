import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Card } from './Card';
import { Text } from './Text';

export type IllustratedCardProps = {
  illustration: ReactNode;
  title: string;
  description: string;
  detail: string;
  onPress: () => void;
};

/** `illustration` is beside the text or, in a compact layout, above it. */
export function IllustratedCard({
  illustration,
  title,
  description,
  detail,
  onPress,
}: IllustratedCardProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, !isCompact && styles.row]}>
      {illustration}
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
        <Text variant="captionStrong" color="accent">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: SPACING.xs },
});
