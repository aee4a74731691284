import type { Scenario } from './scenario';
import { createFile, pickFile } from '../browser/support/files';
import { getButton } from '../browser/support/locators';
import { damageDocument, failStorageWrites } from '../browser/support/storage';

const path = '/settings/backup';

export const scenarios: Scenario[] = [
  { name: 'backup', path },
  {
    name: 'backup-restore-summary',
    path,
    async prepare(page, t) {
      await pickFile(getButton(page, t('backup.restore.action')), 'test/fixtures/backup-v1.json');
      await page
        .getByRole('button', { name: t('backup.restore.confirm'), exact: true, disabled: false })
        .waitFor();
    },
  },
  {
    name: 'backup-invalid-file',
    path,
    async prepare(page, t) {
      await pickFile(getButton(page, t('backup.restore.action')), createFile('list.txt', 'Milk'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'backup-incomplete-export',
    path,
    async prepare(page, t) {
      await damageDocument(page, 'weightEntries');
      await getButton(page, t('backup.export.action')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'storage-notice',
    path,
    async prepare(page, t) {
      await damageDocument(page, 'routines');
      await page.reload();
      await getButton(page, t('storage.problems.damaged.title')).waitFor();
    },
  },
  {
    name: 'storage-problem-details',
    path: '/settings',
    async prepare(page, t) {
      await failStorageWrites(page);
      await page.getByRole('switch', { name: t('settings.display.reduceMotion') }).click();
      await getButton(page, t('storage.problems.writeFailed.title')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
