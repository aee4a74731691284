import { describe, expect, test } from 'vitest';

import { PROGRAMS } from '@/data/sessions/programs';
import { getSession } from '@/data/sessions/sessions';
import { getTotalRemainingSec, LEAD_IN_SEC } from '@/domain/player/timeline';

import { listLogs, openPlayer, startRoutine, storeRoutine } from './playerHarness';
import { launchStore } from '../../stand-ins/launchStore';

describe('duration', () => {
  test.each(PROGRAMS.flatMap((program) => program.sessionIds))(
    '%s lasts and logs its steps plus the rests between them',
    async (sourceId) => {
      const { steps, restSec } = getSession(sourceId);
      const expectedSec = steps.reduce(
        (total, { sec }) => total + sec,
        restSec * (steps.length - 1),
      );
      const store = await launchStore();
      const player = await openPlayer(store, { sourceType: 'session', sourceId });

      player.playToEnd();

      expect(store.services.clock.getMonotonicMs()).toBe((LEAD_IN_SEC + expectedSec) * 1000);
      expect(listLogs(store)).toMatchObject([
        { sourceId, status: 'completed', completedMoves: steps.length, durationSec: expectedSec },
      ]);
    },
  );

  test('ends within one tick of the total when every tick is 40 ms late', async () => {
    const { player, clock } = await startRoutine();

    player.playToEnd(140);

    expect(clock.getMonotonicMs()).toBeGreaterThanOrEqual(165_000);
    expect(clock.getMonotonicMs()).toBeLessThan(165_140);
  });

  test.each([0, 10, 50, 164])(
    'has the rest of the total left after %i seconds',
    async (elapsedSec) => {
      const { player } = await startRoutine();

      player.advanceTime(elapsedSec);

      expect(getTotalRemainingSec(player.getRun())).toBe(165 - elapsedSec);
    },
  );

  test('leaves the lead-in out of the time left', async () => {
    const store = await launchStore();
    const player = await openPlayer(store, storeRoutine(store));

    player.advanceTime(5);

    expect(getTotalRemainingSec(player.getRun())).toBe(165);
  });

  test('plays an edited routine with its new timer', async () => {
    const { store, player } = await startRoutine({ id: 'routine', workSec: 60 });
    player.playToEnd();
    await store.waitForWrites();

    const replay = await startRoutine({ id: 'routine', workSec: 30 }, store);
    replay.player.playToEnd();

    expect(listLogs(store).map((log) => log.durationSec)).toEqual([210, 120]);
  });
});

describe('interruptions', () => {
  test('does not count paused time', async () => {
    const { player, clock } = await startRoutine();
    player.advanceTime(10);

    player.sendCommand('pause');
    clock.advanceTime(3000);
    player.sendCommand('play');
    player.advanceTime(1);

    expect(player.getRun()).toMatchObject({ remainingSec: 34, practicedSec: 11 });
  });

  test('pauses at the last tick when the app was suspended without an event', async () => {
    const { player, clock } = await startRoutine();
    player.advanceTime(10);

    clock.advanceTime(60_000);
    player.tick();

    expect(player.getTimeline()).toMatchObject({ status: 'paused', run: { remainingSec: 35 } });
  });
});

describe('commands', () => {
  test('reaches move 3 at full time after Pause, Previous, Skip, Skip and Play', async () => {
    const { player } = await startRoutine();
    player.advanceTime(10);

    for (const command of ['pause', 'previous', 'skip', 'skip', 'play'] as const) {
      player.sendCommand(command);
    }

    expect(player.getRun()).toMatchObject({ stepIndex: 2, phase: 'work', remainingSec: 45 });
  });

  test.each([
    ['skip', 1],
    ['endRest', 1],
    ['previous', 0],
  ] as const)('%s in the first rest starts the step at index %i', async (command, stepIndex) => {
    const { player } = await startRoutine();
    player.advanceTime(50);

    player.sendCommand(command);

    expect(player.getRun()).toMatchObject({ stepIndex, phase: 'work', remainingSec: 45 });
  });

  test('lengthens a rest by 15 seconds', async () => {
    const { player } = await startRoutine();
    player.advanceTime(50);

    player.sendCommand('extendRest');

    expect(player.getRun()).toMatchObject({ phase: 'rest', remainingSec: 25 });
  });

  test.each(['endRest', 'extendRest'] as const)(
    'ignores %s once the rest has ended',
    async (command) => {
      const { player } = await startRoutine();

      player.sendCommand(command);

      expect(player.getRun()).toMatchObject({ stepIndex: 0, phase: 'work', remainingSec: 45 });
    },
  );

  test('changes the version of every step of the current move', async () => {
    const { player } = await startRoutine({
      moveIds: ['seated-settle', 'seated-row-boat', 'seated-settle'],
    });

    player.sendCommand('toggleVersion');

    expect(player.getRun().steps.map((step) => step.version)).toEqual([
      'easier',
      'standard',
      'easier',
    ]);
  });
});
