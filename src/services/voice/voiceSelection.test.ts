import { describe, expect, test } from 'vitest';

import { selectOfflineVoice } from './voiceSelection';

function createVoices(...languageTags: string[]) {
  return languageTags.map((language) => ({ identifier: `voice.${language}`, language }));
}

describe('selectOfflineVoice', () => {
  test("prefers the device's accent", () => {
    const voices = createVoices('en-AU', 'en-US', 'en-GB');

    expect(selectOfflineVoice(voices, 'en', ['cy-GB', 'en-GB'])?.language).toBe('en-GB');
  });

  test.each([
    ['pt', 'pt-BR'],
    ['zh', 'zh-CN'],
  ] as const)('speaks %s as %s on a device set to another language', (language, expectedTag) => {
    const voices = createVoices('en-US', 'pt-PT', 'pt-BR', 'zh-HK', 'zh-CN');

    expect(selectOfflineVoice(voices, language, ['en-US'])?.language).toBe(expectedTag);
  });

  test('falls back to any accent of the language', () => {
    expect(selectOfflineVoice(createVoices('en-US', 'fr-CA'), 'fr', [])?.language).toBe('fr-CA');
  });

  test("never selects another language's voice", () => {
    expect(selectOfflineVoice(createVoices('en-US', 'kok-IN'), 'ko', ['en-US'])).toBeUndefined();
  });

  test('prefers a voice whose identifier marks it as local', () => {
    const localVoice = { identifier: 'de-de-x-dea-local', language: 'de-DE' };

    expect(selectOfflineVoice([...createVoices('de-DE'), localVoice], 'de', [])).toBe(localVoice);
  });

  test.each([
    { identifier: 'de-de-x-dea-network', language: 'de-DE' },
    { identifier: 'Google Deutsch', language: 'de-DE', localService: false },
  ])('never selects the online voice $identifier', (voice) => {
    expect(selectOfflineVoice([voice], 'de', ['de-DE'])).toBeUndefined();
  });
});
