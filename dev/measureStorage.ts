// Times the storage code on the in-memory store. Usage: npx tsx dev/measureStorage.ts [dayCount]
import assert from 'node:assert';

import { exportBackup } from '@/state/backup/exportBackup';
import { pickBackup } from '@/state/backup/pickBackup';
import { restoreBackup } from '@/state/backup/replaceData';
import { addMealEntries } from '@/state/mealEntries';

import { createSampleBackup } from './sampleHistory';
import { createPickedFile } from '../test/stand-ins/createTestServices';
import { launchStore, launchStoreOn, type TestStore } from '../test/stand-ins/launchStore';
import { buildMealEntry, TODAY } from '../test/stand-ins/records';

const DEFAULT_DAY_COUNT = 3653;
const RUN_COUNT = 11;

async function measureMedianMs(operation: () => Promise<unknown>): Promise<number | undefined> {
  const durationsMs: number[] = [];
  while (durationsMs.length < RUN_COUNT) {
    const startMs = performance.now();
    await operation();
    durationsMs.push(Number((performance.now() - startMs).toFixed(1)));
  }
  return durationsMs.sort((first, second) => first - second)[Math.floor(RUN_COUNT / 2)];
}

async function restoreFile({ dispatch }: TestStore): Promise<void> {
  const result = await dispatch(pickBackup());
  assert(result.status === 'valid');
  assert.equal((await dispatch(restoreBackup(result.backup))).status, 'replaced');
}

async function exportFile({ dispatch }: TestStore): Promise<void> {
  assert.equal((await dispatch(exportBackup())).status, 'shared');
}

function logMeal({ dispatch, waitForWrites }: TestStore): Promise<void> {
  dispatch(addMealEntries([buildMealEntry()]));
  return waitForWrites();
}

async function printMeasurements(dayCount: number): Promise<void> {
  const backup = createSampleBackup({ seed: 1, endDate: TODAY, dayCount, mealEntriesPerDay: 12 });
  const file = createPickedFile(JSON.stringify(backup));
  const store = await launchStore();
  store.services.files.fileToPick = file;
  await restoreFile(store);
  await exportFile(store);

  console.table({
    mealEntryCount: backup.mealEntries.length,
    fileBytes: file.sizeBytes,
    peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
    restoreMs: await measureMedianMs(() => restoreFile(store)),
    exportMs: await measureMedianMs(() => exportFile(store)),
    openMs: await measureMedianMs(() => launchStoreOn(store.storage)),
    logMealMs: await measureMedianMs(() => logMeal(store)),
  });
}

void printMeasurements(Number(process.argv[2] ?? DEFAULT_DAY_COUNT));
