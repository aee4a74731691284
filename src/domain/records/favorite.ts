import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fields';

export const FavoriteSchema = v.union([
  v.object({ sessionId: IdSchema, createdAt: TimestampSchema }),
  v.object({ routineId: IdSchema, createdAt: TimestampSchema }),
]);

export type Favorite = v.InferOutput<typeof FavoriteSchema>;
