import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** At a text scale of 1. */
const MIN_COLUMN_WIDTH = 340;

/** One column on a phone, and two where the window is wide enough. */
export function CardGrid({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_COLUMN_WIDTH * useTheme().textScale;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
