import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** One column on a phone, and two in a wide layout. */
export function CardGrid({ children }: PropsWithChildren): ReactElement {
  const width = useTheme().isWide ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.md / 2,
  },
  cell: { paddingHorizontal: SPACING.md / 2 },
});
