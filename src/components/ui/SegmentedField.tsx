import type { ReactElement } from 'react';

import { LabeledField } from './LabeledField';
import { SegmentedButtons } from './SegmentedButtons';
import type { SelectProps } from './selectProps';

/** `SegmentedButtons` below a visible label. */
export function SegmentedField<Value extends string | number>(
  props: SelectProps<Value>,
): ReactElement {
  return (
    <LabeledField label={props.label}>
      <SegmentedButtons {...props} />
    </LabeledField>
  );
}
