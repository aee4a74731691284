import { describe, expect, test, vi } from 'vitest';

import { createExpoDevice } from '@/services/device/expoDevice';

const getLocales = vi.hoisted(() => vi.fn());

vi.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
vi.mock('expo-localization', () => ({
  getLocales,
  getCalendars: () => [{ uses24hourClock: true }],
}));

const device = createExpoDevice();

describe('createExpoDevice', () => {
  test('takes ids from expo-crypto, because Hermes has no crypto global', () => {
    expect(device.createId()).toBe('native-uuid');
  });

  test.each([
    [['nl-NL', 'de-CH', 'en-US'], 'de'],
    [['pt-PT'], 'pt'],
    [['zh-Hant-TW'], 'zh'],
    [['ar-EG'], 'en'],
  ])('resolves the preferred languages %j to %s', (languageTags, expectedLanguage) => {
    getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));

    expect(device.getRegionalSettings().language).toBe(expectedLanguage);
  });

  test.each([
    ['us', 'imperial'],
    ['uk', 'metric'],
    ['metric', 'metric'],
    [null, 'metric'],
  ])('maps the measurement system %s to %s units', (measurementSystem, expectedUnits) => {
    getLocales.mockReturnValue([{ languageTag: 'en', measurementSystem }]);

    expect(device.getRegionalSettings().units).toBe(expectedUnits);
  });

  test("reports the device's clock setting, not its language's", () => {
    getLocales.mockReturnValue([{ languageTag: 'en-US' }]);

    expect(device.getRegionalSettings().uses24HourClock).toBe(true);
  });
});
