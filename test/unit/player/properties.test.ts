import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { PlayerCommand } from '@/domain/player/commands';
import { isActive } from '@/domain/player/timeline';

import { listLogs, resumePlayer, startRoutine } from './playerHarness';
import { relaunchStore } from '../../stand-ins/launchStore';

type Action =
  | { type: 'ticks'; tickMs: number; tickCount: number }
  | { type: 'command'; command: PlayerCommand }
  | { type: 'suspend' | 'kill'; awayMs: number };

const commandArbitrary = fc.constantFrom(
  'play',
  'pause',
  'skip',
  'previous',
  'endRest',
  'extendRest',
  'toggleMirror',
);

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('ticks'),
      tickMs: fc.integer({ min: 1, max: 3000 }),
      tickCount: fc.integer({ min: 1, max: 20 }),
    }),
  },
  fc.constant({ type: 'command', command: 'play' }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('command'), command: commandArbitrary }) },
  fc.record({
    type: fc.constantFrom('suspend', 'kill'),
    awayMs: fc.integer({ min: 10_000, max: 120_000 }),
  }),
);

/** Performs `actions`, exits and relaunches. Returns the stored logs and what an observer counted. */
async function simulateActions(actions: Action[]) {
  let { store, player } = await startRoutine({ workSec: 30, restSec: 10 });
  const { clock } = store.services;
  const completedIndexes = new Set<number>();
  let playedMs = 0;
  let killCount = 0;

  function observeTick(tickMs: number) {
    const { status, run } = player.getTimeline();
    player.advanceTime(tickMs / 1000, tickMs);
    if (status !== 'playing') return;
    const remainingMs = Math.round(run.remainingSec * 1000);
    const completesMove = run.phase === 'work' && tickMs >= remainingMs;
    if (completesMove) completedIndexes.add(run.stepIndex);
    playedMs += completesMove && run.stepIndex === run.steps.length - 1 ? remainingMs : tickMs;
  }

  for (const action of actions) {
    if (action.type === 'command') {
      player.sendCommand(action.command);
    } else if (action.type === 'ticks') {
      for (let index = 0; index < action.tickCount; index++) observeTick(action.tickMs);
    } else if (action.type === 'suspend') {
      clock.advanceTime(action.awayMs);
      player.tick();
    } else if (isActive(player.getTimeline())) {
      clock.advanceTime(action.awayMs);
      store = await relaunchStore(store);
      player = await resumePlayer(store);
      killCount += 1;
    }
  }
  player.sendCommand('exit');

  const logs = listLogs(await relaunchStore(store));
  return { logs, completedCount: completedIndexes.size, playedSec: playedMs / 1000, killCount };
}

function assertForAnyActions(
  assertResult: (result: Awaited<ReturnType<typeof simulateActions>>) => void,
) {
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 30, size: 'max' });
  return fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) =>
      assertResult(await simulateActions(actions)),
    ),
  );
}

test('writes one log that holds every completed move, or none without one', () =>
  assertForAnyActions(({ logs, completedCount }) => {
    expect(logs.map((log) => log.completedMoves)).toEqual(
      completedCount > 0 ? [completedCount] : [],
    );
  }));

test('logs the time played, never time away, and loses under a second to each kill', () =>
  assertForAnyActions(({ logs, playedSec, killCount }) => {
    fc.pre(logs.length > 0);
    expect(logs[0]?.durationSec).toBeLessThanOrEqual(Math.round(playedSec));
    expect(logs[0]?.durationSec).toBeGreaterThanOrEqual(Math.round(playedSec) - killCount);
  }));
