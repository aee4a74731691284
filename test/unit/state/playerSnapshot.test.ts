import { describe, expect, test } from 'vitest';

import { endPractice, savePlayerSnapshot, selectPlayerSnapshot } from '@/state/playerSnapshot';
import { selectPracticeLogsByDate } from '@/state/practiceLogs';

import { getStorageKey } from '../../stand-ins/createStoredValues';
import { launchStore, relaunchStore, type TestStore } from '../../stand-ins/launchStore';
import { buildPracticeLog, buildSnapshot, TODAY } from '../../stand-ins/records';

const snapshot = buildSnapshot();
const nextSnapshot = buildSnapshot({ logId: 'next-log' });
const partialLog = buildPracticeLog({ status: 'partial', completedMoves: 2, durationSec: 145 });

function getLogs(store: TestStore, date = TODAY) {
  return selectPracticeLogsByDate(store.getState(), date);
}

async function readStoredSnapshot(store: TestStore) {
  await store.waitForWrites();
  return JSON.parse(store.storage.getValues()[getStorageKey('playerState')] ?? 'null');
}

describe('endPractice', () => {
  test('logs a run once when it is ended twice', async () => {
    const store = await launchStore({ playerState: snapshot });

    await Promise.all([
      store.dispatch(endPractice(snapshot, 'partial')),
      store.dispatch(endPractice(snapshot, 'completed')),
    ]);

    expect(getLogs(await relaunchStore(store))).toEqual([partialLog]);
  });

  test('discards a run with no completed move', async () => {
    const emptyRun = buildSnapshot({ completedStepIndexes: [] });
    const store = await launchStore({ playerState: emptyRun });

    await store.dispatch(endPractice(emptyRun, 'completed'));

    expect(getLogs(store)).toEqual([]);
    expect(await readStoredSnapshot(store)).toBeNull();
  });

  test('keeps the snapshot stored while the log cannot be written', async () => {
    const store = await launchStore({ playerState: snapshot });
    store.storage.failWhen(({ key }) => key.includes('practiceLogs'));

    await store.dispatch(endPractice(snapshot, 'partial'));

    expect(await readStoredSnapshot(store)).toEqual(snapshot);
  });

  test('stops offering the run for resuming at once', async () => {
    const store = await launchStore({ playerState: snapshot });

    void store.dispatch(endPractice(snapshot, 'partial'));

    expect(selectPlayerSnapshot(store.getState())).toBeNull();
  });
});

describe('savePlayerSnapshot', () => {
  test('stores the run with the current time', async () => {
    const store = await launchStore();
    store.services.clock.advanceTime(1000);

    store.dispatch(savePlayerSnapshot(snapshot));

    expect(await readStoredSnapshot(store)).toEqual({
      ...snapshot,
      savedAt: '2027-01-08T10:00:01.000Z',
    });
  });

  test('ignores a run that is already logged', async () => {
    const store = await launchStore({ practiceLogs: [partialLog] });

    store.dispatch(savePlayerSnapshot(snapshot));

    expect(await readStoredSnapshot(store)).toBeNull();
  });

  test('logs the previous run as partial', async () => {
    const store = await launchStore({ playerState: snapshot });

    store.dispatch(savePlayerSnapshot(nextSnapshot));

    expect(getLogs(await relaunchStore(store))).toEqual([partialLog]);
  });

  test('does not overwrite the previous run while its log cannot be written', async () => {
    const store = await launchStore({ playerState: snapshot });
    store.storage.failWhen(({ key }) => key.includes('practiceLogs'));

    store.dispatch(savePlayerSnapshot(nextSnapshot));
    await store.waitForWrites();
    store.dispatch(savePlayerSnapshot(nextSnapshot));

    expect(await readStoredSnapshot(store)).toEqual(snapshot);
  });
});

describe('at launch', () => {
  test('a snapshot of exactly two hours can be resumed', async () => {
    const playerState = buildSnapshot({ savedAt: '2027-01-08T08:00:00.000Z' });

    const store = await launchStore({ playerState });

    expect(selectPlayerSnapshot(store.getState())).toEqual(playerState);
  });

  test('an older snapshot becomes a partial log', async () => {
    const store = await launchStore({
      playerState: buildSnapshot({ savedAt: '2027-01-08T07:59:59.000Z' }),
    });

    expect(getLogs(store)).toEqual([partialLog]);
    expect(await readStoredSnapshot(store)).toBeNull();
  });

  test('a snapshot of an earlier month joins the logs of its start date', async () => {
    const date = '2026-10-31';
    const store = await launchStore({
      playerState: buildSnapshot({ startDate: date, savedAt: '2026-11-01T00:03:00.000Z' }),
      practiceLogs: [buildPracticeLog({ id: 'earlier-log', date })],
    });

    expect(getLogs(store, date).map((log) => log.id)).toEqual(['earlier-log', 'log']);
  });

  test('a snapshot whose log exists is dropped without changing the log', async () => {
    const practiceLogs = [buildPracticeLog({ status: 'completed' })];

    const store = await launchStore({ playerState: snapshot, practiceLogs });

    expect(getLogs(store)).toEqual(practiceLogs);
    expect(await readStoredSnapshot(store)).toBeNull();
  });
});
