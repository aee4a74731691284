import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

type AdviceItemProps = { icon: LucideIcon; title: string; advice: string };

/** A titled paragraph in a `ListCard`. */
export function AdviceItem({ icon, title, advice }: AdviceItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <View style={styles.header}>
        <IconBadge icon={icon} size={36} />
        <Heading level={3} variant="bodyStrong" style={styles.title}>
          {title}
        </Heading>
      </View>
      <Text color="secondaryText">{advice}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
