import type { ReactElement } from 'react';

import { ErrorMessage } from './ErrorMessage';
import { LabeledField } from './LabeledField';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & { label: string; error?: string };

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <LabeledField label={label}>
      <TextInput aria-label={label} invalid={error !== undefined} {...inputProps} />
      {error !== undefined && <ErrorMessage message={error} />}
    </LabeledField>
  );
}
