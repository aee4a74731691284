import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { IconBadge } from './IconBadge';
import { Text } from './Text';

type EmptyMessageProps = PropsWithChildren<{ icon: LucideIcon; message: string }>;

/** An empty state's one-line prompt. `children` is its action, if it has one. */
export function EmptyMessage({ icon, message, children }: EmptyMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={72} />
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
});
