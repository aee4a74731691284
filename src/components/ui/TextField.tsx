import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { ErrorMessage } from './ErrorMessage';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & { label: string; error?: string };

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <TextInput aria-label={label} invalid={error !== undefined} {...inputProps} />
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
