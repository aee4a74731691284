import type { TranslationKey } from '@/domain/localization/translationKey';
import type { Comfort } from '@/domain/records/profile';
import { SEASON_LENGTH_DAYS } from '@/domain/records/seasonEnrollment';

import type { SessionId } from './sessions/sessionMoves';

const SEASON_IDS = [
  'reset',
  'consistency',
  'balance',
  'bloom',
  'momentum',
  'renewal',
  'strength',
  'endurance',
  'peak',
] as const;

export type SeasonId = (typeof SEASON_IDS)[number];

/** Null is a rest day. */
type Day = SessionId | null;

/** Monday to Sunday. */
export type WeekPattern = readonly [Day, Day, Day, Day, Day, Day, Day];

export type Season = {
  id: SeasonId;
  nameKey: TranslationKey;
  lengthDays: number;
  weekPattern: Record<Comfort, WeekPattern>;
  /** Whether every move of the planned sessions starts in its easier version. */
  usesEasierVersions: boolean;
};

const WEEK_PATTERNS: Record<SeasonId, Season['weekPattern']> = {
  reset: {
    standing: ['flow-1', null, 'flow-1', null, 'flow-1', null, null],
    chair: ['yoga-1', null, 'yoga-1', null, 'yoga-1', null, null],
    mobility: ['seated-1', null, 'seated-1', null, 'seated-1', null, null],
  },
  consistency: {
    standing: ['flow-1', 'flow-1', 'flow-1', 'flow-1', 'flow-1', 'flow-1', null],
    chair: ['seated-1', 'seated-1', 'seated-1', 'seated-1', 'seated-1', 'seated-1', null],
    mobility: ['morning-1', 'morning-1', 'morning-1', 'morning-1', 'morning-1', 'morning-1', null],
  },
  balance: {
    standing: ['wall-2', null, 'flow-3', null, 'wall-2', 'flow-3', null],
    chair: ['seated-2', null, 'yoga-3', null, 'seated-2', 'yoga-3', null],
    mobility: ['wall-1', null, 'walk-1', null, 'wall-1', 'walk-1', null],
  },
  bloom: {
    standing: ['flow-2', 'morning-2', 'flow-2', null, 'flow-2', 'flow-1', null],
    chair: ['yoga-2', 'seated-2', 'yoga-2', null, 'yoga-2', 'seated-1', null],
    mobility: ['morning-2', 'yoga-2', 'morning-2', null, 'morning-2', 'seated-1', null],
  },
  momentum: {
    standing: ['walk-1', 'walk-1', 'walk-2', 'walk-2', 'walk-3', null, null],
    chair: ['seated-1', 'seated-1', 'seated-2', 'seated-2', 'seated-3', null, null],
    mobility: ['morning-1', 'morning-1', 'morning-2', 'morning-2', 'morning-3', null, null],
  },
  renewal: {
    standing: ['flow-2', 'walk-2', null, 'wall-2', 'flow-2', 'walk-2', null],
    chair: ['seated-2', 'yoga-2', null, 'seated-2', 'yoga-2', 'seated-2', null],
    mobility: ['morning-2', 'yoga-2', null, 'seated-2', 'morning-2', 'yoga-2', null],
  },
  strength: {
    standing: ['wall-3', 'morning-1', 'wall-4', 'morning-1', 'wall-3', null, null],
    chair: ['yoga-3', 'yoga-1', 'seated-3', 'yoga-1', 'yoga-3', null, null],
    mobility: ['wall-1', 'morning-1', 'yoga-3', 'morning-1', 'wall-1', null, null],
  },
  endurance: {
    standing: ['walk-3', null, 'walk-4', null, 'walk-3', 'walk-4', null],
    chair: ['seated-3', null, 'seated-4', null, 'seated-3', 'seated-4', null],
    mobility: ['morning-3', null, 'morning-4', null, 'morning-3', 'morning-4', null],
  },
  peak: {
    standing: ['flow-4', 'morning-1', 'wall-4', null, 'walk-1', 'flow-4', null],
    chair: ['seated-4', 'yoga-1', 'yoga-4', null, 'seated-1', 'seated-4', null],
    mobility: ['morning-4', 'walk-2', 'morning-4', null, 'walk-2', 'morning-4', null],
  },
};

/** From the least demanding to the most. */
export const SEASONS: readonly Season[] = SEASON_IDS.map((id) => ({
  id,
  nameKey: `seasons.catalog.${id}.name`,
  lengthDays: SEASON_LENGTH_DAYS,
  weekPattern: WEEK_PATTERNS[id],
  usesEasierVersions: id === 'reset',
}));

/** Looks up an id from a route or a stored record, which may be unknown. */
export function findSeason(seasonId: string | undefined): Season | undefined {
  return SEASONS.find((season) => season.id === seasonId);
}
