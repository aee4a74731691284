import * as v from 'valibot';

import { createNameSchema, IdSchema, TimestampSchema } from './fields';

export const MAX_ROUTINE_NAME_LENGTH = 40;
export const MAX_ROUTINE_MOVE_COUNT = 30;
export const WORK_SEC_OPTIONS = [30, 45, 60] as const;
export const REST_SEC_OPTIONS = [10, 15, 20] as const;

export const RoutineSchema = v.object({
  id: IdSchema,
  name: createNameSchema(MAX_ROUTINE_NAME_LENGTH),
  moveIds: v.pipe(v.array(IdSchema), v.nonEmpty(), v.maxLength(MAX_ROUTINE_MOVE_COUNT)),
  workSec: v.picklist(WORK_SEC_OPTIONS),
  restSec: v.picklist(REST_SEC_OPTIONS),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type Routine = v.InferOutput<typeof RoutineSchema>;
