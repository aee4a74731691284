import type { Page } from '@playwright/test';

export async function denyNotifications(page: Page) {
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
}

export function getNotification(page: Page) {
  return page.getByTestId('reminder-notification');
}
