import type { Page } from '@playwright/test';

import type { TranslationKey } from '@/domain/localization/translationKey';

import type { Scenario } from './scenario';
import { denyNotifications } from '../browser/support/reminders';

const path = '/settings';

async function openModal(page: Page, rowTitle: string) {
  await page.getByRole('button').getByText(rowTitle, { exact: true }).click();
  await page.getByRole('dialog').waitFor();
}

function createModalScenario(name: string, rowTitleKey: TranslationKey): Scenario {
  return { name, path, prepare: (page, t) => openModal(page, t(rowTitleKey)) };
}

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    path,
    data: {
      profile: { energy: 'gentle', heightCm: 168, sensitiveAreas: ['knees', 'shoulders'] },
      reminder: { enabled: true },
      lastExportedAt: '2026-12-20T15:00:00Z',
    },
  },
  createModalScenario('settings-language', 'preferences.language'),
  createModalScenario('settings-theme', 'settings.display.theme'),
  createModalScenario('settings-units', 'settings.measures.units'),
  createModalScenario('settings-sensitive-areas', 'preferences.sensitiveAreas.title'),
  {
    name: 'settings-reset',
    path,
    async prepare(page, t) {
      await openModal(page, t('backup.reset.action'));
      await page
        .getByRole('button', { name: t('backup.reset.confirm'), exact: true, disabled: false })
        .waitFor();
    },
  },
  {
    name: 'settings-no-voice',
    path,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('settings.sound.testVoice') }).click();
      // Headless Chromium never lists a voice, so the request ends by its timeout.
      await page.clock.fastForward('00:10');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'settings-reminder-quiet-hours',
    path,
    async prepare(page, t) {
      await openModal(page, t('reminders.time'));
      await page
        .getByRole('combobox', { name: t('reminders.hour'), exact: true })
        .selectOption('23');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'settings-reminder-denied',
    path,
    async prepare(page, t) {
      await denyNotifications(page);
      await page.getByRole('switch', { name: t('reminders.dailyReminder') }).click();
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-fit', path: '/settings/fit/energy', data: { profile: { energy: 'gentle' } } },
  { name: 'settings-goals', path: '/settings/goals' },
  { name: 'settings-privacy', path: '/settings/privacy' },
  { name: 'settings-disclaimer', path: '/settings/disclaimer' },
  { name: 'settings-about', path: '/settings/about' },
];
