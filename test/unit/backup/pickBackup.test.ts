import { Buffer } from 'node:buffer';

import { describe, expect, test, vi } from 'vitest';

import { DEFAULT_REMINDER_SETTINGS } from '@/domain/records/reminderSettings';
import { pickBackup } from '@/state/backup/pickBackup';

import { createFullBackup, pickContent } from './backupHarness';
import { createPickedFile } from '../../stand-ins/createTestServices';
import { launchStore } from '../../stand-ins/launchStore';
import {
  buildEnrollment,
  buildMealEntries,
  buildMealEntry,
  buildPracticeLog,
  TODAY,
} from '../../stand-ins/records';

const backup = {
  ...createFullBackup(1),
  practiceLogs: [buildPracticeLog({ note: 'Thé "}" 太极' })],
};
const json = JSON.stringify(backup);
const weightEntry = { id: 'weight', date: TODAY, weightKg: 70 };

async function validateContent(content: string | Uint8Array) {
  return pickContent(await launchStore(), content);
}

function validateWithFields(fields: object) {
  return validateContent(JSON.stringify({ ...backup, ...fields }));
}

describe('a valid file', () => {
  test('is summarized by its date and record counts', async () => {
    expect(await validateContent(json)).toMatchObject({
      summary: {
        exportedAt: '2027-01-08T09:00:00.000Z',
        recordCounts: { routines: 1, practiceLogs: 1, mealEntries: 24, weightEntries: 12 },
      },
    });
  });

  test.each([
    ['a byte order mark', `\uFEFF${json}`],
    ['indentation and CRLF', `${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(backup).reverse()))],
    ['escaped characters', json.replace('é', '\\u00e9')],
    ['an unknown field', JSON.stringify({ ...backup, comment: 'From the old phone' })],
  ])('gives the same data with %s', async (_description, content) => {
    expect(await validateContent(content)).toHaveProperty('backup', backup);
  });

  test.each([
    ['no energy', { energy: undefined }, { energy: null }],
    ['no height', { heightCm: undefined }, { heightCm: null }],
    ['a region in its locale', { locale: 'pt-BR' }, { locale: 'pt' }],
  ])('may have a profile with %s', async (_description, fields, expectedFields) => {
    const result = await validateWithFields({ profile: { ...backup.profile, ...fields } });

    expect(result).toMatchObject({ backup: { profile: expectedFields } });
  });

  test('may have a custom food without a serving label or flags', async () => {
    const food = { id: 'soup', name: 'Soup', kcal: 120, proteinG: 4, fiberG: 2 };

    expect(await validateWithFields({ customFoods: [food] })).toHaveProperty('backup.customFoods', [
      { ...food, servingLabel: '', vegetarian: false, custom: true },
    ]);
  });

  test('may have a reminder whose time was never chosen', async () => {
    const result = await validateWithFields({ reminder: { enabled: false, time: null } });

    expect(result).toHaveProperty('backup.reminder', DEFAULT_REMINDER_SETTINGS);
  });

  test('may have a favorite whose other id is null', async () => {
    const favorite = { routineId: 'routine', createdAt: '2027-01-08T10:00:00+01:00' };

    const result = await validateWithFields({ favorites: [{ ...favorite, sessionId: null }] });

    expect(result).toHaveProperty('backup.favorites', [favorite]);
  });

  test('may have a season that was restarted twice on one date', async () => {
    const enrollment = buildEnrollment({ status: 'left' });

    const result = await validateWithFields({ seasonEnrollments: [enrollment, enrollment] });

    expect(result).toHaveProperty('backup.seasonEnrollments', [enrollment]);
  });

  test('keeps a record that names an unknown food', async () => {
    const mealEntries = [buildMealEntry({ foodId: 'unknown-food' })];

    expect(await validateWithFields({ mealEntries })).toHaveProperty(
      'backup.mealEntries',
      mealEntries,
    );
  });
});

describe('an invalid file', () => {
  test.each([
    ['plain text', 'Shopping list', 'notJson'],
    ['an empty file', '', 'notJson'],
    ['a JPEG image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'notJson'],
    ['Latin-1 text', Buffer.from(json, 'latin1'), 'notJson'],
    ['a JSON array', '[]', 'wrongShape'],
    ['JSON null', 'null', 'wrongShape'],
    ['a missing collection', JSON.stringify({ ...backup, routines: undefined }), 'wrongShape'],
    ['a newer version', '{"schemaVersion":2}', 'newerVersion'],
  ])('is refused when it is %s', async (_description, content, reason) => {
    expect(await validateContent(content)).toEqual({ status: 'invalid', reason });
  });

  test('is reported as truncated wherever it is cut', async () => {
    const store = await launchStore();
    const bytes = Buffer.from(json);
    const results = new Set();

    for (let length = 1; length < bytes.length; length += 1) {
      results.add(JSON.stringify(await pickContent(store, bytes.subarray(0, length))));
    }

    expect([...results]).toEqual(['{"status":"invalid","reason":"truncated"}']);
  });

  test.each([
    ['mealEntries', [buildMealEntry({ date: '2027-02-30' })]],
    ['practiceLogs', [buildPracticeLog({ completedMoves: 6, totalMoves: 5 })]],
    ['weightEntries', [{ ...weightEntry, weightKg: 3000 }]],
    ['seasonEnrollments', [buildEnrollment(), buildEnrollment({ seasonId: 'bloom' })]],
    ['goals', { ...backup.goals, kcal: '1800' }],
    ['reminder', { ...backup.reminder, time: '23:00' }],
  ])('names %s as the collection with an impossible value', async (collection, value) => {
    expect(await validateWithFields({ [collection]: value })).toEqual({
      status: 'invalid',
      reason: 'invalidValue',
      collection,
    });
  });

  test.each([
    ['id', 'mealEntries', [buildMealEntry(), buildMealEntry({ date: '2026-05-01' })]],
    ['id', 'weightEntries', [weightEntry, { ...weightEntry, date: '2026-05-01' }]],
    ['date', 'weightEntries', [weightEntry, { ...weightEntry, id: 'other' }]],
  ])('is refused for a repeated %s in %s', async (_field, collection, records) => {
    expect(await validateWithFields({ [collection]: records })).toEqual({
      status: 'invalid',
      reason: 'duplicateRecords',
      collection,
    });
  });

  test('is refused when one page would be too large to read back', async () => {
    expect(await validateWithFields({ mealEntries: buildMealEntries(20_000) })).toEqual({
      status: 'invalid',
      reason: 'tooManyRecords',
      collection: 'mealEntries',
    });
  });
});

describe('the picked file', () => {
  test('is not read when it exceeds 50 MB', async () => {
    const store = await launchStore();
    const readBytes = vi.fn();
    store.services.files.fileToPick = {
      ...createPickedFile(json),
      sizeBytes: 50_000_001,
      readBytes,
    };

    expect(await store.dispatch(pickBackup())).toEqual({ status: 'invalid', reason: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('is reported as unreadable when the read rejects', async () => {
    const store = await launchStore();
    const readBytes = () => Promise.reject(new Error('Permission denied.'));
    store.services.files.fileToPick = { ...createPickedFile(json), readBytes };

    expect(await store.dispatch(pickBackup())).toEqual({ status: 'invalid', reason: 'unreadable' });
  });

  test('is disposed of after validation', async () => {
    const store = await launchStore();
    const file = createPickedFile('Shopping list');
    store.services.files.fileToPick = file;

    await store.dispatch(pickBackup());

    expect(file.isDisposed).toBe(true);
  });

  test('is no error when the user cancels', async () => {
    const store = await launchStore();

    expect(await store.dispatch(pickBackup())).toEqual({ status: 'canceled' });
  });
});
