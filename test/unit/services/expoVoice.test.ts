import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createExpoVoice, VOICE_LIST_TIMEOUT_MS } from '@/services/voice/expoVoice';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn(async () => {}) }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
vi.mock('expo-speech', () => ({
  getAvailableVoicesAsync: vi.fn(async () => VOICES),
  speak: vi.fn(),
  stop: vi.fn(async () => {}),
}));

const VOICES = [
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  { identifier: 'pt-br-x-afs-local', language: 'pt-BR' },
] as Voice[];

async function createPreparedVoice(language: 'en' | 'pt' = 'en') {
  const voice = createExpoVoice();
  await voice.prepare(language);
  return voice;
}

function getSpeechOptions(callIndex = 0) {
  return vi.mocked(speak).mock.calls[callIndex]?.[1];
}

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers();
  Platform.OS = 'android';
});

afterEach(() => vi.useRealTimers());

describe('prepare', () => {
  test('resolves to true when the language has a voice', async () => {
    expect(await createExpoVoice().prepare('pt')).toBe(true);
  });

  test.each([
    ['is empty', () => Promise.resolve([])],
    ['rejects', () => Promise.reject(new Error('No speech engine'))],
    ['never resolves', () => new Promise<never>(() => {})],
  ])('resolves to false and stays silent when the voice list %s', async (_, listVoices) => {
    vi.mocked(getAvailableVoicesAsync).mockImplementation(listVoices);
    const voice = createExpoVoice();

    const hasVoice = voice.prepare('en');
    await vi.advanceTimersByTimeAsync(VOICE_LIST_TIMEOUT_MS);
    voice.speak('Cloud Hands');

    expect(await hasVoice).toBe(false);
    expect(speak).not.toHaveBeenCalled();
    expect(voice.isSpeaking()).toBe(false);
  });

  test('enables speech when the voice list arrives after the timeout', async () => {
    vi.mocked(getAvailableVoicesAsync).mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(VOICES), VOICE_LIST_TIMEOUT_MS * 2)),
    );
    const voice = createExpoVoice();

    void voice.prepare('en');
    await vi.runAllTimersAsync();
    voice.speak('Cloud Hands');

    expect(speak).toHaveBeenCalledOnce();
  });

  test("does not keep the previous language's voice", async () => {
    const voice = await createPreparedVoice('en');

    await voice.prepare('ja');
    voice.speak('雲手');

    expect(speak).not.toHaveBeenCalled();
  });

  test('stays silent until the audio mode is set', async () => {
    vi.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => {}));
    const voice = createExpoVoice();

    void voice.prepare('en');
    await vi.runAllTimersAsync();
    voice.speak('Cloud Hands');

    expect(speak).not.toHaveBeenCalled();
  });
});

describe('speak', () => {
  test('passes Android the language code and the voice identifier', async () => {
    (await createPreparedVoice('pt')).speak('Metade');

    expect(getSpeechOptions()).toMatchObject({ language: 'pt', voice: 'pt-br-x-afs-local' });
  });

  test('passes iOS the full language tag and no voice identifier', async () => {
    Platform.OS = 'ios';

    (await createPreparedVoice('pt')).speak('Metade');

    expect(getSpeechOptions()).toMatchObject({ language: 'pt-BR' });
    expect(getSpeechOptions()).not.toHaveProperty('voice');
  });

  test('stops the current utterance before the next', async () => {
    const calls: string[] = [];
    vi.mocked(speak).mockImplementation((text) => void calls.push(text));
    vi.mocked(stop).mockImplementation(async () => void calls.push('stop'));
    const voice = await createPreparedVoice();

    voice.speak('Cloud Hands');
    voice.speak('3');

    expect(calls).toEqual(['Cloud Hands', 'stop', '3']);
  });
});

describe('isSpeaking', () => {
  test.each(['onDone', 'onStopped', 'onError'] as const)(
    'is true until %s',
    async (callbackName) => {
      const voice = await createPreparedVoice();

      voice.speak('Cloud Hands');
      expect(voice.isSpeaking()).toBe(true);

      getSpeechOptions()?.[callbackName]?.(new Error('Synthesis failed'));
      expect(voice.isSpeaking()).toBe(false);
    },
  );

  test('ignores the end of an interrupted utterance', async () => {
    const voice = await createPreparedVoice();
    voice.speak('Cloud Hands');
    voice.speak('3');

    getSpeechOptions(0)?.onStopped?.();

    expect(voice.isSpeaking()).toBe(true);
  });

  test('is false after stop, even when the engine rejects it', async () => {
    vi.mocked(stop).mockRejectedValue(new Error('Engine shut down'));
    const voice = await createPreparedVoice();
    voice.speak('Cloud Hands');

    voice.stop();

    expect(voice.isSpeaking()).toBe(false);
  });
});
