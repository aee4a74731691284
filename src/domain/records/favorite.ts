import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fields';
import type { PracticeSource } from './practiceLog';

export const FavoriteSchema = v.union([
  v.object({ sessionId: IdSchema, createdAt: TimestampSchema }),
  v.object({ routineId: IdSchema, createdAt: TimestampSchema }),
]);

export type Favorite = v.InferOutput<typeof FavoriteSchema>;

export function createFavorite(source: PracticeSource, createdAt: string): Favorite {
  return source.sourceType === 'session'
    ? { sessionId: source.sourceId, createdAt }
    : { routineId: source.sourceId, createdAt };
}

export function getFavoriteSource(favorite: Favorite): PracticeSource {
  return 'sessionId' in favorite
    ? { sourceType: 'session', sourceId: favorite.sessionId }
    : { sourceType: 'routine', sourceId: favorite.routineId };
}
