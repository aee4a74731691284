import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { createFile, pickFile } from './support/files';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { damageDocument, failStorageWrites, readStoredDocument } from './support/storage';

const path = '/settings/backup';
const BACKUP_JSON = readFileSync('test/fixtures/backup-v1.json', 'utf8');

function parseBackupData(json: string) {
  const { schemaVersion, exportedAt, ...data } = JSON.parse(json);
  return data;
}

const BACKUP_DATA = parseBackupData(BACKUP_JSON);

function getRestoreButton(page: Page) {
  return getButton(page, 'Restore from a backup');
}

/** Returns the path of the downloaded file. */
async function exportFile(page: Page, buttonName = 'Export a backup') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return download.path();
}

async function exportData(page: Page, buttonName?: string) {
  return parseBackupData(readFileSync(await exportFile(page, buttonName), 'utf8'));
}

test(
  'an export, a reset, a restore and a restart return all data',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchApp(page, { path: '/settings', data: BACKUP_DATA });
    await page.getByRole('switch', { name: 'Chimes' }).click();
    await getButton(page, /^Backup and restore/).click();
    const filePath = await exportFile(page);

    await getButton(page, 'Back').click();
    await getButton(page, 'Reset all data').click();
    await getButton(page, 'Delete everything').click();
    await getVisibleText(page, 'Welcome to Quiet Crane').waitFor();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Soirée');

    await pickFile(getRestoreButton(page), filePath);
    await getButton(page, 'Replace and restore').click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
    await relaunchApp(page, path);

    expect(await exportData(page)).toEqual({
      ...BACKUP_DATA,
      profile: { ...BACKUP_DATA.profile, chimesOn: true },
    });
  },
);

test(
  'a file that is not JSON is refused and changes nothing',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchApp(page, { path, data: BACKUP_DATA });

    await pickFile(getRestoreButton(page), createFile('shopping.txt', 'Milk, eggs'));

    await expect(page.getByRole('dialog')).toContainText("This file isn't a valid backup");
    await getButton(page, 'Close').click();
    expect(await exportData(page)).toEqual(BACKUP_DATA);
  },
);

test('a backup of a newer version asks for an update', async ({ page }) => {
  await launchApp(page, { path });

  await pickFile(getRestoreButton(page), createFile('backup.json', '{"schemaVersion":2}'));

  await expect(page.getByRole('dialog')).toContainText('Update the app');
});

test('a renamed backup with a byte order mark restores', async ({ page }) => {
  await launchApp(page, { path });

  await pickFile(getRestoreButton(page), createFile('backup (1)', `\uFEFF${BACKUP_JSON}`));
  await getButton(page, 'Replace and restore').click();

  await expect(page.getByRole('status')).toHaveText('Your backup is restored');
  expect(await exportData(page)).toEqual(BACKUP_DATA);
});

test('a restore can be canceled after reading its summary', async ({ page }) => {
  await launchApp(page, { path });
  await pickFile(getRestoreButton(page), createFile('backup.json', BACKUP_JSON));
  await expect(page.getByRole('dialog')).toContainText(/January 8, 2027.*1 routine.*2 practices/);

  await getButton(page, 'Cancel').click();

  expect(await readStoredDocument(page, 'routines')).toEqual([]);
});

test('a restore whose writes fail reports the failure', async ({ page }) => {
  await launchApp(page, { path });
  await pickFile(getRestoreButton(page), createFile('backup.json', BACKUP_JSON));
  await failStorageWrites(page);

  await getButton(page, 'Replace and restore').click();

  await expect(page.getByRole('alert')).toContainText("The backup couldn't be restored");
  await expect(page.getByRole('status')).toBeHidden();
});

test('an export updates the date of the last export', async ({ page }) => {
  await launchApp(page, { path });

  await exportFile(page);

  await expect(getVisibleText(page, 'Last export: January 8, 2027')).toBeVisible();
});

test('an export names the damaged data before it shares the rest', async ({ page }) => {
  await launchApp(page, { path, data: BACKUP_DATA });
  await damageDocument(page, 'weightEntries');

  await getButton(page, 'Export a backup').click();

  await expect(page.getByRole('dialog')).toContainText(/Some data would be missing.*Weight log/);
  expect(await exportData(page, 'Export anyway')).toEqual({ ...BACKUP_DATA, weightEntries: [] });
});
