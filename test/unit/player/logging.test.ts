import { describe, expect, test } from 'vitest';

import { getCountdownSec } from '@/domain/player/timeline';
import { resolvePlayerEntry } from '@/features/player/model/playerEntry';
import { selectPlayerSnapshot } from '@/state/playerSnapshot';
import { deleteRoutine } from '@/state/routines';

import { listLogs, resumePlayer, startRoutine, storeRoutine } from './playerHarness';
import { launchStore, relaunchStore } from '../../stand-ins/launchStore';
import { buildSnapshot } from '../../stand-ins/records';

describe('the log', () => {
  test('is not written on exit when every move so far was skipped', async () => {
    const { store, player } = await startRoutine();
    player.sendCommand('skip');
    player.sendCommand('skip');

    player.sendCommand('exit');

    expect(listLogs(store)).toEqual([]);
    expect(selectPlayerSnapshot(store.getState())).toBeNull();
  });

  test('is completed when the end is reached with one completed move', async () => {
    const { store, player } = await startRoutine();
    player.advanceTime(60);

    player.sendCommand('skip');
    player.sendCommand('skip');

    expect(listLogs(store)).toMatchObject([
      { status: 'completed', completedMoves: 1, totalMoves: 3 },
    ]);
  });

  test('counts a repeated move once', async () => {
    const { store, player } = await startRoutine();
    player.advanceTime(45);
    player.sendCommand('previous');
    player.advanceTime(45);

    player.sendCommand('exit');

    expect(listLogs(store)).toMatchObject([
      { status: 'partial', completedMoves: 1, durationSec: 90 },
    ]);
  });

  test('is dated by the start of a practice that passes midnight', async () => {
    const store = await launchStore();
    store.services.clock.setTime('2027-01-08T23:55:00Z');
    const moveIds = Array.from({ length: 12 }, () => 'seated-settle');
    const { player } = await startRoutine({ moveIds }, store);

    player.playToEnd();

    expect(listLogs(store)).toMatchObject([{ date: '2027-01-08', status: 'completed' }]);
  });

  test('is accompanied by one usage event on completion', async () => {
    const { player, usage } = await startRoutine();

    player.playToEnd();
    player.sendCommand('pause');

    expect(usage.events).toEqual(['routineSaved', 'practiceCompleted']);
  });
});

describe('resuming after a kill', () => {
  test('continues with the same step, seconds and mirror', async () => {
    const { store, player } = await startRoutine();
    player.sendCommand('toggleMirror');
    player.advanceTime(72.6);

    const resumed = await resumePlayer(await relaunchStore(store));

    expect(resumed.getRun()).toMatchObject({ stepIndex: 1, phase: 'work', mirrored: true });
    expect(getCountdownSec(resumed.getTimeline())).toBe(33);
  });

  test('plays a deleted routine to its end and logs it by name', async () => {
    const { store, player } = await startRoutine({ id: 'routine' });
    player.advanceTime(50);
    store.dispatch(deleteRoutine('routine'));
    const relaunched = await relaunchStore(store);

    (await resumePlayer(relaunched)).playToEnd();

    expect(listLogs(relaunched)).toMatchObject([{ sourceName: 'Evening', durationSec: 165 }]);
  });
});

describe('resolvePlayerEntry', () => {
  const source = { sourceType: 'session', sourceId: 'seated-1' };

  test.each([source, { ...source, resumeSavedAt: '2027-01-08T09:59:00.000Z' }])(
    'asks before replacing an interrupted run, given %o',
    async (params) => {
      const { getState, services } = await launchStore({ playerState: buildSnapshot() });

      expect(resolvePlayerEntry(params, getState(), services).kind).toBe('interrupted');
    },
  );

  test.each([{}, { ...source, sourceId: 'unknown' }, { ...source, sourceType: 'unknown' }])(
    'finds nothing for %o',
    async (params) => {
      const { getState, services } = await launchStore();

      expect(resolvePlayerEntry(params, getState(), services).kind).toBe('notFound');
    },
  );

  test('finds nothing for a routine of only unknown moves', async () => {
    const store = await launchStore();
    const params = storeRoutine(store, { moveIds: ['unknown'] });

    expect(resolvePlayerEntry(params, store.getState(), store.services).kind).toBe('notFound');
  });

  test('starts mirrored when that is the default', async () => {
    const { getState, services } = await launchStore({ profile: { mirrorDefault: true } });

    expect(resolvePlayerEntry(source, getState(), services)).toMatchObject({
      run: { mirrored: true },
    });
  });
});
