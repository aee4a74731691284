import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Stacks its `Column` children on a phone, and lays them side by side in a wide layout. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useTheme();
  return <View style={[styles.stack, isWide && styles.row]}>{children}</View>;
}

export function Column({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useTheme();
  return <View style={[styles.stack, isWide && styles.sharedWidth]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  sharedWidth: { flex: 1 },
});
