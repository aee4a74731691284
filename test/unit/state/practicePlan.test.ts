import { describe, expect, test } from 'vitest';

import { findMove } from '@/data/moves/catalog';
import { SEASONS } from '@/data/seasons';
import { SUGGESTED_SESSION_BY_COMFORT } from '@/data/sessions/programs';
import { selectPlannedSessionId, selectPracticePlan } from '@/state/practicePlan';

import type { PartialStoredData } from '../../stand-ins/createStoredValues';
import { createTestServices } from '../../stand-ins/createTestServices';
import { launchStore } from '../../stand-ins/launchStore';
import { buildEnrollment } from '../../stand-ins/records';

async function getPlannedSessionId(data: PartialStoredData, date = '2027-01-08') {
  const services = createTestServices();
  services.clock.setTime(`${date}T10:00:00Z`);
  return selectPlannedSessionId((await launchStore(data, services)).getState());
}

async function listSessionSteps(sourceId: string, data: PartialStoredData) {
  const store = await launchStore(data);
  return selectPracticePlan(store.getState(), { sourceType: 'session', sourceId })!.steps;
}

async function listEasierMoveIds(sessionId: string, data: PartialStoredData) {
  const steps = await listSessionSteps(sessionId, data);
  return steps.filter((step) => step.version === 'easier').map((step) => step.moveId);
}

describe('the planned session', () => {
  test.each([
    ['standing', 'flow-1'],
    ['chair', 'seated-1'],
    ['mobility', 'morning-1'],
  ] as const)('without a season, comfort %s suggests %s', async (comfort, expectedId) => {
    expect(await getPlannedSessionId({ profile: { comfort } })).toBe(expectedId);
  });

  test.each([
    ['2027-01-06', 'yoga-3'],
    ['2027-01-08', 'seated-2'],
    ['2027-01-10', null],
  ])('in a season, follows the weekday of %s', async (date, expectedId) => {
    const seasonEnrollments = [buildEnrollment({ seasonId: 'balance', startDate: '2027-01-05' })];
    expect(await getPlannedSessionId({ seasonEnrollments }, date)).toBe(expectedId);
  });

  test('an unknown season falls back to the suggestion', async () => {
    const seasonEnrollments = [buildEnrollment({ seasonId: 'winter', startDate: '2027-01-05' })];
    expect(await getPlannedSessionId({ seasonEnrollments })).toBe('seated-1');
  });

  test('no plan for chair comfort leaves the seat', async () => {
    const sessionIds = new Set([
      SUGGESTED_SESSION_BY_COMFORT.chair,
      ...SEASONS.flatMap((season) => season.weekPattern.chair).filter((id) => id !== null),
    ]);
    const profile = { comfort: 'chair', energy: 'moderate' } as const;

    for (const sessionId of sessionIds) {
      for (const { moveId, version } of await listSessionSteps(sessionId, { profile })) {
        const move = findMove(moveId)!;
        expect(move.position, moveId).toBe('chair');
        expect(move.versions[version].leavesSeat, moveId).toBe(false);
      }
    }
  });
});

describe('the initial version of a move', () => {
  test('gentle energy makes every move easier', async () => {
    expect(await listEasierMoveIds('flow-1', { profile: { energy: 'gentle' } })).toHaveLength(5);
  });

  test('without an energy level, only one-legged moves are easier', async () => {
    expect(await listEasierMoveIds('flow-3', {})).toEqual(['golden-rooster']);
  });

  test('moderate energy keeps one-legged moves standard', async () => {
    expect(await listEasierMoveIds('flow-3', { profile: { energy: 'moderate' } })).toEqual([]);
  });

  test('a sensitive area makes the moves that load it easier', async () => {
    const moveIds = await listEasierMoveIds('seated-1', { profile: { sensitiveAreas: ['back'] } });
    expect(moveIds).toEqual(['seated-cloud-hands', 'seated-push-palm']);
  });

  test.each([
    ['yoga-1', 5],
    ['seated-1', 0],
  ])('in the Reset season for chair comfort, %s has %i easier moves', async (id, expectedCount) => {
    const seasonEnrollments = [buildEnrollment({ seasonId: 'reset', startDate: '2027-01-05' })];
    expect(await listEasierMoveIds(id, { seasonEnrollments })).toHaveLength(expectedCount);
  });
});
