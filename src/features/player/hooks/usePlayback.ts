import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useServices } from '@/services/useServices';

import { usePlayer, usePlayerSelector } from './usePlayer';

const TICK_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'player';

/** Starts the player. While it plays, ticks it and keeps the screen on. */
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
}
