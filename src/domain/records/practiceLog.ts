import * as v from 'valibot';

import { createIntegerSchema, createTextSchema, IdSchema, LocalDateSchema } from './fields';
import { RoutineSchema } from './routine';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_DURATION_SEC = 86_400;

const CountSchema = createIntegerSchema({ min: 0, max: 1000 });

export const PracticeSourceSchema = v.object({
  sourceType: v.picklist(['session', 'routine']),
  sourceId: IdSchema,
});

export type PracticeSource = v.InferOutput<typeof PracticeSourceSchema>;

export function getSourceKey({ sourceType, sourceId }: PracticeSource): string {
  return `${sourceType}/${sourceId}`;
}

export const NoteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const PracticeLogSchema = v.pipe(
  v.object({
    id: IdSchema,
    date: LocalDateSchema,
    ...PracticeSourceSchema.entries,
    /** The routine's name at the time of practice; it outlives the routine. */
    sourceName: v.optional(RoutineSchema.entries.name),
    completedMoves: CountSchema,
    totalMoves: CountSchema,
    durationSec: createIntegerSchema({ min: 0, max: MAX_DURATION_SEC }),
    status: v.picklist(['completed', 'partial']),
    note: v.nullish(NoteSchema),
  }),
  v.check((log) => log.completedMoves <= log.totalMoves),
);

export type PracticeLog = v.InferOutput<typeof PracticeLogSchema>;
