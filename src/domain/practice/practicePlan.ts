import type { PlayerState } from '../records/playerState';

/** A session or routine as the current user will play it. */
export type PracticePlan = Pick<
  PlayerState,
  'sourceType' | 'sourceId' | 'sourceName' | 'steps' | 'restSec'
>;
