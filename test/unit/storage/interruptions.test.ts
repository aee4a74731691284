import { describe, expect, test } from 'vitest';

import { EMPTY_BACKUP_DATA } from '@/domain/backup/backup';
import { resetAllData, restoreBackup } from '@/state/backup/replaceData';
import { endPractice, selectPlayerSnapshot } from '@/state/playerSnapshot';
import type { AppThunk } from '@/state/types';

import { createMemoryStorage } from '../../stand-ins/createMemoryStorage';
import { createStoredValues } from '../../stand-ins/createStoredValues';
import { launchStoreOn, relaunchStore } from '../../stand-ins/launchStore';
import { buildEnrollment, buildSnapshot, TODAY } from '../../stand-ins/records';
import { createFullBackup, exportData, omitMetadata } from '../backup/backupHarness';

type Fault = (operationIndex: number, faultIndex: number) => boolean;

const FAULTS: [string, Fault][] = [
  ['one operation fails', (operationIndex, faultIndex) => operationIndex === faultIndex],
  ['the app is killed', (operationIndex, faultIndex) => operationIndex >= faultIndex],
];

/**
 * Dispatches `thunk` with `fault` at each of its storage operations in turn, and finally with no
 * fault. Returns each run's result and the store of the next launch.
 */
async function runWithEachFault<T>(
  values: Record<string, string>,
  thunk: AppThunk<Promise<T>>,
  fault: Fault,
) {
  const runs = [];
  let operationCount = 0;
  for (let faultIndex = 0; faultIndex <= operationCount; faultIndex += 1) {
    const store = await launchStoreOn(createMemoryStorage(values));
    let operationIndex = 0;
    store.storage.failWhen(() => fault(operationIndex++, faultIndex));
    const result = await store.dispatch(thunk);
    operationCount = operationIndex;
    runs.push({ result, nextStore: await relaunchStore(store) });
  }
  return runs;
}

const oldData = omitMetadata(createFullBackup(1, 50));
const newBackup = createFullBackup(2);
const oldValues = createStoredValues(oldData);

describe.each(FAULTS)('when %s', (_description, fault) => {
  test.each([
    [
      'a restore',
      oldValues,
      restoreBackup(newBackup),
      { failed: oldData, replaced: omitMetadata(newBackup) },
    ],
    [
      'a restore on a new phone',
      {},
      restoreBackup(newBackup),
      { failed: EMPTY_BACKUP_DATA, replaced: omitMetadata(newBackup) },
    ],
    ['a reset', oldValues, resetAllData(), { failed: oldData, replaced: EMPTY_BACKUP_DATA }],
  ])(
    '%s leaves all old or all new data, as it reports',
    async (_name, values, thunk, expectedDataByStatus) => {
      const runs = await runWithEachFault(values, thunk, fault);

      for (const { result, nextStore } of runs) {
        expect(await exportData(nextStore)).toEqual(expectedDataByStatus[result.status]);
      }
      expect(new Set(runs.map(({ result }) => result.status))).toEqual(
        new Set(['failed', 'replaced']),
      );
    },
  );

  test('the end of a session leaves either its snapshot or its log', async () => {
    const snapshot = buildSnapshot();
    const values = createStoredValues({
      playerState: snapshot,
      seasonEnrollments: [buildEnrollment()],
    });
    const oldOutcome = { snapshot, logCount: 0, practicedDates: [] };
    const newOutcome = { snapshot: null, logCount: 1, practicedDates: [TODAY] };

    const runs = await runWithEachFault(values, endPractice(snapshot, 'completed'), fault);

    for (const { nextStore } of runs) {
      const { practiceLogs, seasonEnrollments } = await exportData(nextStore);
      expect([oldOutcome, newOutcome]).toContainEqual({
        snapshot: selectPlayerSnapshot(nextStore.getState()),
        logCount: practiceLogs.length,
        practicedDates: seasonEnrollments[0]?.practicedDates,
      });
    }
    expect(runs.length).toBeGreaterThan(3);
  });
});
