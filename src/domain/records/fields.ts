import * as v from 'valibot';

import { isLocalDate } from '../time/localDate';

const MAX_ID_LENGTH = 100;
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);

export type NumberRange = { readonly min: number; readonly max: number };

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

export const LocalDateSchema = v.pipe(v.string(), v.check(isLocalDate));

/** An ISO 8601 instant. Epoch milliseconds are accepted as input and converted. */
export const TimestampSchema = v.union([
  v.pipe(
    v.string(),
    v.check((text) => isLocalDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
  ),
  v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(MAX_EPOCH_MS),
    v.transform((epochMs) => new Date(epochMs).toISOString()),
  ),
]);

export function createNumberSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: NumberRange): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(range), v.integer());
}

/** Counts code points, so a surrogate pair is one character. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => countCharacters(text) <= maxLength),
  );
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), createTextSchema(maxLength));
}
