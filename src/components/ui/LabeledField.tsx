import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

type LabeledFieldProps = PropsWithChildren<{ label: string }>;

/** Screen readers skip `label`, so the control in `children` must have it as its accessible name. */
export function LabeledField({ label, children }: LabeledFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
