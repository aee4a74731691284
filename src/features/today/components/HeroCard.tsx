import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type HeroCardProps = PropsWithChildren<{
  overline: string;
  title: string;
  details: readonly string[];
  illustration: ReactNode;
}>;

/** `children` are the actions. A compact layout omits the illustration to keep them in view. */
export function HeroCard({
  overline,
  title,
  details,
  illustration,
  children,
}: HeroCardProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card variant="hero">
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="captionStrong" color="accent">
            {overline}
          </Text>
          <Heading variant="heading">{title}</Heading>
          <Text variant="caption" color="secondaryText">
            {details.join('\n')}
          </Text>
        </View>
        {!isCompact && (
          <View aria-hidden style={styles.illustration}>
            {illustration}
          </View>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs },
  illustration: { width: '40%', maxWidth: 220, aspectRatio: 0.8 },
  actions: { gap: SPACING.xs },
});
