import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { SegmentedButtons } from './SegmentedButtons';
import { Text } from './Text';
import type { SelectProps } from './selectProps';

/** `SegmentedButtons` below a visible label. */
export function SegmentedField<Value extends string | number>(
  props: SelectProps<Value>,
): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {props.label}
      </Text>
      <SegmentedButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
