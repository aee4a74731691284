import * as v from 'valibot';

import { deduplicateRecords, type RecordType } from '@/domain/records/collections';
import type { RegionalSettings } from '@/services/device/device';

/** `value` holds every valid part of the input. `isDamaged` is true if any part was dropped. */
type Recovery<T> = { value: T; isDamaged: boolean };

export type DocumentDefinition<T = unknown> = {
  name: string;
  defaultValue: T;
  /** Replaces `defaultValue` for a document that is absent from storage. */
  createInitialValue?(regionalSettings: RegionalSettings): T;
  /** `input` is the parsed JSON, or undefined when it could not be read or parsed. */
  recoverValue(input: unknown, regionalSettings: RegionalSettings): Recovery<T>;
};

export type ListDocument<T> = DocumentDefinition<readonly T[]> & { recordType: RecordType<T> };

export type ObjectDocument<T> = DocumentDefinition<T> & { schema: ObjectSchema<T> };

type ObjectSchema<T> = v.GenericSchema<unknown, T> & { entries: Record<string, v.GenericSchema> };

const NO_RECORDS: readonly never[] = [];

/** An invalid record is dropped, and the other records are kept. */
export function defineListDocument<T>(name: string, recordType: RecordType<T>): ListDocument<T> {
  return {
    name,
    recordType,
    defaultValue: NO_RECORDS,
    recoverValue(input) {
      if (!Array.isArray(input)) return { value: NO_RECORDS, isDamaged: true };
      const validRecords = input
        .map((item) => v.safeParse(recordType.schema, item))
        .flatMap((result) => (result.success ? [result.output] : []));
      const value = deduplicateRecords(validRecords, recordType);
      return { value, isDamaged: value.length < input.length };
    },
  };
}

/** An invalid field takes its value from `fallback`, and the other fields are kept. */
export function recoverFields<T extends Record<string, unknown>>(
  schema: ObjectSchema<T>,
  input: unknown,
  fallback: T,
): Recovery<T> {
  const storedFields = v.is(v.record(v.string(), v.unknown()), input) ? input : {};
  const fields = Object.entries(schema.entries).map(([field, fieldSchema]) => [
    field,
    v.is(fieldSchema, storedFields[field]) ? storedFields[field] : fallback[field],
  ]);
  return { value: v.parse(schema, Object.fromEntries(fields)), isDamaged: !v.is(schema, input) };
}

export function defineObjectDocument<T extends Record<string, unknown>>(
  name: string,
  schema: ObjectSchema<T>,
  defaultValue: T,
): ObjectDocument<T> {
  return {
    name,
    schema,
    defaultValue,
    recoverValue: (input) => recoverFields(schema, input, defaultValue),
  };
}

/** The value is valid as a whole or not at all. Null stands for an absent document. */
export function defineOptionalDocument<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
): DocumentDefinition<T | null> {
  return {
    name,
    defaultValue: null,
    recoverValue(input) {
      const result = v.safeParse(schema, input);
      return { value: result.success ? result.output : null, isDamaged: !result.success };
    },
  };
}
