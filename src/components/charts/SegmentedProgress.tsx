import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

type SegmentedProgressProps = { segmentCount: number; filledCount: number };

/** Always decorative: the text beside it states the progress. */
export function SegmentedProgress({
  segmentCount,
  filledCount,
}: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.hairline },
  filledSegment: { backgroundColor: colors.accent },
}));
