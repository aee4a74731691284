import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { isSnapshotExpired } from '@/domain/records/playerState';
import { useServices } from '@/services/useServices';
import { useAppStore } from '@/state/hooks';
import { selectPlayerSnapshot } from '@/state/playerSnapshot';

import { usePlayer } from './usePlayer';

/** Pauses on any interruption. A run expires in the background as it would across a relaunch. */
export function useInterruptions(): void {
  const player = usePlayer();
  const store = useAppStore();
  const { clock } = useServices();

  useEffect(() => {
    function hasRunExpired(): boolean {
      const snapshot = selectPlayerSnapshot(store.getState());
      return snapshot !== null && isSnapshotExpired(snapshot, clock.getEpochMs());
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (hasRunExpired()) player.sendCommand('exit');
      else if (appState !== 'active') player.sendCommand('pause');
    });
    return () => subscription.remove();
  }, [player, store, clock]);

  useEffect(() => {
    // Android stays `active` under the notification shade, and reports `blur` instead.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => player.sendCommand('pause'));
    return () => subscription.remove();
  }, [player]);
}
