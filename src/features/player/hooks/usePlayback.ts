import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useServices } from '@/services/useServices';

import { usePlayer, usePlayerSelector } from './usePlayer';

const TICK_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'player';

/** Starts the player. While it plays, ticks it, keeps the screen on and pauses on interruptions. */
export function usePlayback(): void {
  const player = usePlayer();
  const { voice } = useServices();
  const isPlaying = usePlayerSelector(({ status }) => status === 'playing');

  useEffect(() => {
    player.start();
    return () => voice.stop();
  }, [player, voice]);

  useEffect(() => {
    if (!isPlaying) return;
    const intervalId = setInterval(player.tick, TICK_INTERVAL_MS);
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => {
      clearInterval(intervalId);
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    };
  }, [player, isPlaying]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') player.sendCommand('pause');
    });
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    // Android stays `active` under a call or the notification shade, and reports `blur` instead.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => player.sendCommand('pause'));
    return () => subscription.remove();
  }, [player]);
}
