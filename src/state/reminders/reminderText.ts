import { t } from 'i18next';

import type { ReminderText } from '@/services/reminders/reminders';

export function getReminderText(): ReminderText {
  return {
    channelName: t('reminders.dailyReminder'),
    title: t('reminders.notification.title'),
    body: t('reminders.notification.body'),
  };
}
