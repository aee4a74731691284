import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import { resolveLanguage } from '@/domain/localization/language';

import type { Device } from './device';

export function createExpoDevice(): Device {
  return {
    createId: () => randomUUID(),
    getRegionalSettings() {
      const locales = getLocales();
      return {
        language: resolveLanguage(locales.map((locale) => locale.languageTag)),
        units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
        uses24HourClock: getCalendars()[0].uses24hourClock,
      };
    },
  };
}
