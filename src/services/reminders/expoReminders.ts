import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalDate } from '@/domain/time/localDate';

import type { ReminderOccurrence, Reminders } from './reminders';

const CHANNEL_ID = 'daily-reminder';

function getNotificationId(date: LocalDate): string {
  return `reminder-${date}`;
}

// On Android 13+ only `status`, not `granted`, also reflects the app's notification switch.
function isGranted(permission: NotificationPermissionsStatus): boolean {
  return permission.status === 'granted';
}

/** Creates the channel, or renames it after a language change. */
async function saveAndroidChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

/** iOS takes wall-clock components with no time zone. Android rejects that trigger type. */
function createTrigger({ date, time, epochMs }: ReminderOccurrence): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date: epochMs, channelId: CHANNEL_ID };
  }
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

export function createExpoReminders(): Reminders {
  return {
    hasPermission: async () => isGranted(await getPermissionsAsync()),

    async requestPermission({ channelName }) {
      // Android 13+ prompts only once a channel exists, and reports `denied` before it has asked.
      await saveAndroidChannel(channelName);
      const permission = await getPermissionsAsync();
      if (isGranted(permission) || !permission.canAskAgain) return isGranted(permission);
      return isGranted(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    openSystemSettings: () => Linking.openSettings(),

    async replaceSchedule(occurrences, { channelName, title, body }) {
      await cancelAllScheduledNotificationsAsync();
      if (occurrences.length === 0) return;

      await saveAndroidChannel(channelName);
      for (const occurrence of occurrences) {
        await scheduleNotificationAsync({
          identifier: getNotificationId(occurrence.date),
          content: { title, body, sound: true },
          trigger: createTrigger(occurrence),
        });
      }
    },

    dismissDelivered: (date) => dismissNotificationAsync(getNotificationId(date)),

    addTapListener(listener) {
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
