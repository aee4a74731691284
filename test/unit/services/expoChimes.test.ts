import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createExpoChimes } from '@/services/chimes/expoChimes';

const seekTo = vi.fn(async () => {});
const playFile = vi.fn();

vi.mock('expo-audio', () => ({
  setAudioModeAsync: vi.fn(async () => {}),
  createAudioPlayer: vi.fn((source) => ({ seekTo, play: () => playFile(path.basename(source)) })),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

describe('createExpoChimes', () => {
  test('mixes with other audio and ignores the silent switch', async () => {
    await createExpoChimes().prepare();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
  });

  test('stays silent until the audio mode is set', async () => {
    vi.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => {}));

    createExpoChimes().play('count');
    await flushPromises();

    expect(playFile).not.toHaveBeenCalled();
  });

  test('still plays when the audio mode is rejected', async () => {
    vi.mocked(setAudioModeAsync).mockRejectedValue(new Error('Audio session unavailable'));

    createExpoChimes().play('count');
    await flushPromises();

    expect(playFile).toHaveBeenCalledOnce();
  });

  test('creates each player once', async () => {
    const chimes = createExpoChimes();

    await Promise.all([chimes.prepare(), chimes.prepare()]);

    expect(createAudioPlayer).toHaveBeenCalledTimes(3);
  });

  test('keeps the audio session active after a chime', async () => {
    await createExpoChimes().prepare();

    const playerOptions = vi.mocked(createAudioPlayer).mock.calls.map(([, options]) => options);
    expect(playerOptions).toEqual(Array(3).fill({ keepAudioSessionActive: true }));
  });

  test.each([
    ['count', 'count.wav'],
    ['phaseEnd', 'phase-end.wav'],
    ['sessionEnd', 'session-end.wav'],
  ] as const)('plays %s from the start of %s', async (chimeName, expectedFileName) => {
    createExpoChimes().play(chimeName);
    await flushPromises();

    expect(seekTo).toHaveBeenCalledWith(0);
    expect(playFile).toHaveBeenCalledAfter(seekTo);
    expect(playFile).toHaveBeenCalledExactlyOnceWith(expectedFileName);
  });

  test('skips a chime that fails and plays the next', async () => {
    seekTo.mockRejectedValueOnce(new Error('Seek failed'));
    const chimes = createExpoChimes();

    chimes.play('count');
    chimes.play('phaseEnd');
    await flushPromises();

    expect(playFile).toHaveBeenCalledExactlyOnceWith('phase-end.wav');
  });

  test('does not reject when a sound cannot be loaded', async () => {
    vi.mocked(createAudioPlayer).mockImplementation(() => {
      throw new Error('Decoder unavailable');
    });

    await expect(createExpoChimes().prepare()).resolves.toBeUndefined();
  });
});
