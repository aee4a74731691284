import '@expo/metro-runtime';

import { createExpoServices } from '@/services/expoServices';
import { startApp } from '@/startApp';
import { asyncStorageAdapter } from '@/storage/asyncStorageAdapter';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { noOpUsageSink } from './noOpUsageSink';
import { createBrowserFiles } from './stand-ins/browserFiles';
import { createBrowserReminders } from './stand-ins/browserReminders';

const services = createExpoServices(noOpUsageSink);

if (Platform.OS === 'web') {
  // Detaches the unselected tabs, which is the default on a phone.
  enableScreens();
  services.files = createBrowserFiles();
  services.reminders = createBrowserReminders();
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}

startApp(asyncStorageAdapter, services);
