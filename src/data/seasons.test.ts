import { expect, test } from 'vitest';

import { COMFORT_LEVELS } from '@/domain/records/profile';

import { findSeason, SEASONS } from './seasons';

test.each(COMFORT_LEVELS)('the nine seasons have distinct weeks for %s comfort', (comfort) => {
  const weeks = new Set(SEASONS.map((season) => season.weekPattern[comfort].join()));
  expect(weeks.size).toBe(9);
});

test.each([
  ['balance', 4],
  ['bloom', 5],
  ['consistency', 6],
  ['endurance', 4],
  ['momentum', 5],
  ['peak', 5],
  ['renewal', 5],
  ['reset', 3],
  ['strength', 5],
])('%s has %i practice days for every comfort level', (seasonId, expectedDayCount) => {
  for (const weekPattern of Object.values(findSeason(seasonId)!.weekPattern)) {
    expect(weekPattern.filter(Boolean)).toHaveLength(expectedDayCount);
  }
});
