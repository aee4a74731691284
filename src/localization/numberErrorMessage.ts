import type { TFunction } from 'i18next';

import type { NumberParseError } from '@/domain/numbers/parseNumber';
import type { NumberRange } from '@/domain/records/fields';

const MESSAGE_NAME_BY_ERROR = {
  empty: 'numberRange',
  notANumber: 'numberRange',
  outOfRange: 'numberRange',
  notAnInteger: 'integerRange',
  ambiguous: 'ambiguousNumber',
} as const satisfies Record<NumberParseError, string>;

export function getNumberErrorMessage(
  error: NumberParseError,
  { min, max }: NumberRange,
  t: TFunction,
): string {
  return t(`measures.errors.${MESSAGE_NAME_BY_ERROR[error]}`, { min, max });
}
