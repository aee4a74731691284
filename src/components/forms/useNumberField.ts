import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberParseError, NumberParseResult } from '@/domain/numbers/parseNumber';
import type { NumberRange } from '@/domain/records/fields';
import { getNumberErrorMessage } from '@/localization/numberErrorMessage';

import type { TextFieldProps } from '../ui/TextField';

type NumberFieldOptions = {
  initialText?: string;
  /** The limits that an error message names. */
  range: NumberRange;
  parseText: (text: string, range: NumberRange) => NumberParseResult;
};

type NumberField = {
  fieldProps: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;
  isDirty: boolean;
  /** Returns the parsed value. For invalid text, shows the error and returns null. */
  validateText: () => number | null;
};

export function useNumberField({
  initialText = '',
  range,
  parseText,
}: NumberFieldOptions): NumberField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<NumberParseError>();

  return {
    fieldProps: {
      value: text,
      error: error && getNumberErrorMessage(error, range, t),
      onChangeText: (nextText) => {
        setText(nextText);
        setError(undefined);
      },
    },
    isDirty: text !== initialText,
    validateText: () => {
      const result = parseText(text, range);
      if (result.success) return result.value;
      setError(result.error);
      return null;
    },
  };
}
