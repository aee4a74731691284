import { expect, type Page } from '@playwright/test';

import { launchApp, setAppVisibility } from './support/app';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { getCountdown, getPlayerPath, playToEnd } from './support/player';
import { denyNotifications, getNotification } from './support/reminders';
import { readStoredDocument } from './support/storage';

const REMINDER_AT_NINE = { reminder: { enabled: true, time: '09:00' } };

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Daily reminder' });
}

async function completeSession(page: Page, time: string) {
  await launchApp(page, { path: getPlayerPath('seated-1'), data: REMINDER_AT_NINE, time });
  await playToEnd(page);
}

test(
  "a session completed at 08:00 skips only that day's reminder",
  { tag: '@acceptance' },
  async ({ page }) => {
    await completeSession(page, '2027-01-08T08:00:00Z');

    await page.clock.fastForward('15:00:00');
    await expect(getNotification(page)).toBeHidden();

    await page.clock.fastForward('10:00:00');
    await expect(getNotification(page)).toBeVisible();
  },
);

test('a session that crosses midnight counts for its start date only', async ({ page }) => {
  await completeSession(page, '2027-01-08T23:57:00Z');

  await page.clock.fastForward('09:00:00');

  await expect(getNotification(page)).toBeVisible();
  expect(await readStoredDocument(page, 'practiceLogs/2027-01')).toMatchObject([
    { date: '2027-01-08', status: 'completed' },
  ]);
});

test('23:00 is rejected with the quiet-hours message', { tag: '@acceptance' }, async ({ page }) => {
  await launchApp(page, { path: '/settings', data: REMINDER_AT_NINE });
  await getButton(page, /^Reminder time/).click();

  await page.getByRole('combobox', { name: 'Hour' }).selectOption('23');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Quiet hours are 10:00 PM to 7:30 AM');
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^Reminder time/)).toContainText('9:00 AM');
});

test.describe('tapping a reminder', () => {
  const launchOptions = { data: REMINDER_AT_NINE, time: '2027-01-08T08:00:00Z' };

  async function tapReminder(page: Page) {
    await expect.poll(() => readStoredDocument(page, 'reminderSchedule')).not.toBeNull();
    await page.clock.fastForward('01:00:00');
    await getNotification(page).click();
  }

  test('on another tab opens Today', async ({ page }) => {
    await launchApp(page, { ...launchOptions, path: '/progress' });

    await tapReminder(page);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
  });

  test('on a screen above another tab opens Today', async ({ page }) => {
    await launchApp(page, { ...launchOptions, path: '/progress' });
    await getButton(page, 'Settings').click();

    await tapReminder(page);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
  });

  test('during a session asks before leaving it', async ({ page }) => {
    await launchApp(page, launchOptions);
    await getButton(page, 'Start').click();

    await tapReminder(page);
    await getButton(page, 'Keep going').click();

    await expect(getCountdown(page)).toBeVisible();
  });
});

test('the switch stays off when permission is denied', async ({ page }) => {
  await launchApp(page, { path: '/settings' });
  await denyNotifications(page);

  await getReminderSwitch(page).click();

  await expect(page.getByRole('alert')).toHaveText('Allow notifications in system settings');
  await expect(getReminderSwitch(page)).not.toBeChecked();
});

test('the switch turns off when permission is revoked in the background', async ({ page }) => {
  await launchApp(page, { path: '/settings', data: REMINDER_AT_NINE });
  await expect(getReminderSwitch(page)).toBeChecked();

  await setAppVisibility(page, 'hidden');
  await denyNotifications(page);
  await setAppVisibility(page, 'visible');

  await expect(getReminderSwitch(page)).not.toBeChecked();
});
