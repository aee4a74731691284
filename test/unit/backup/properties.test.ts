import { Buffer } from 'node:buffer';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { restoreBackup } from '@/state/backup/replaceData';
import { loadDocuments } from '@/state/persistence/loadDocuments';
import { selectDocument } from '@/state/persistence/selectors';
import { findDocuments } from '@/storage/documents';
import { serializeDocuments } from '@/storage/serializeDocuments';

import { userActionArbitrary } from './arbitraries';
import {
  createFullBackup,
  exportData,
  exportJson,
  pickContent,
  restoreContent,
} from './backupHarness';
import { launchStore, relaunchStore } from '../../stand-ins/launchStore';
import { buildEnrollment } from '../../stand-ins/records';

describe('whatever the app stores', () => {
  test('is unchanged after an export and a restore on another phone', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(userActionArbitrary, { size: 'medium', maxLength: 40 }),
        async (actions) => {
          const oldStore = await launchStore();
          for (const action of actions) await oldStore.dispatch(action);
          const newStore = await launchStore();

          await restoreContent(newStore, await exportJson(await relaunchStore(oldStore)));

          const documents = findDocuments(Object.keys(oldStore.getState().documents.byName)).filter(
            ({ name }) => name !== 'lastExportedAt',
          );
          await newStore.dispatch(loadDocuments(documents));
          for (const document of documents) {
            expect(selectDocument(newStore.getState(), document)).toEqual(
              selectDocument(oldStore.getState(), document),
            );
          }
        },
      ),
    );
  });
});

describe('a mutated backup', () => {
  const oldBackup = createFullBackup(1);
  // The app would add dates to an active season after the restore.
  const json = JSON.stringify({
    ...createFullBackup(2, 2),
    seasonEnrollments: [buildEnrollment({ status: 'left' })],
  });
  const scalarFields = [...json.matchAll(/(?<=":)(?:"[^"]*"|[\w.]+)/g)];

  const byteMutation = fc
    .tuple(fc.nat(json.length), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
    .map(([index, deleteCount, bytes]) =>
      Buffer.concat([
        Buffer.from(json.slice(0, index)),
        bytes,
        Buffer.from(json.slice(index + deleteCount)),
      ]),
    );

  const valueMutation = fc
    .tuple(
      fc.constantFrom(...scalarFields),
      fc.oneof(fc.json(), fc.constantFrom('1e999', '"2025-06-01"', ...scalarFields.flat())),
    )
    .map(
      ([field, value]) =>
        json.slice(0, field.index) + value + json.slice(field.index + field[0].length),
    );

  test.each([
    ['bytes', byteMutation],
    ['values', valueMutation],
  ])('with changed %s is either refused or applied whole', async (_description, mutation) => {
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty<[string | Uint8Array]>(mutation, async (content) => {
        const store = await launchStore(oldBackup);

        const result = await pickContent(store, content);
        if (result.status === 'valid') await store.dispatch(restoreBackup(result.backup));

        const expectedData = result.status === 'valid' ? result.backup : oldBackup;
        const storedData = await exportData(await relaunchStore(store));
        expect(serializeDocuments(storedData)).toEqual(serializeDocuments(expectedData));
        statuses.add(result.status);
      }),
      { numRuns: 300 },
    );
    expect(statuses).toEqual(new Set(['valid', 'invalid']));
  });
});
