import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate';
import type { PlayerCommand } from '@/domain/player/commands';
import { isActive } from '@/domain/player/timeline';

import { EndView } from './EndView';
import { ExitDialog } from './ExitDialog';
import { OptionsSheet } from './OptionsSheet';
import { PlaybackView } from './PlaybackView';
import { useInterruptions } from '../hooks/useInterruptions';
import { usePlayback } from '../hooks/usePlayback';
import { usePlayer, usePlayerSelector } from '../hooks/usePlayer';

type PlayerModal = 'exit' | 'options';

export function Player(): ReactElement {
  const player = usePlayer();
  const status = usePlayerSelector((timeline) => timeline.status);
  const isRunActive = usePlayerSelector(isActive);
  const [modal, setModal] = useState<PlayerModal | null>(null);

  function openModal(nextModal: PlayerModal): void {
    player.sendCommand('pause');
    setModal(nextModal);
  }

  function closeModal(command: PlayerCommand): void {
    setModal(null);
    player.sendCommand(command);
  }

  usePlayback();
  useInterruptions();
  usePreventRemove(isRunActive, () => openModal('exit'));

  // An effect, so that `usePreventRemove` has lifted its guard before the navigation.
  useEffect(() => {
    if (status === 'exited') navigateBack();
  }, [status]);

  if (status === 'finished') return <EndView />;
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PlaybackView onExit={() => openModal('exit')} onOpenOptions={() => openModal('options')} />
      {modal === 'exit' && (
        <ExitDialog onConfirm={() => closeModal('exit')} onCancel={() => closeModal('play')} />
      )}
      {modal === 'options' && (
        <OptionsSheet onContinue={() => closeModal('play')} onClose={() => setModal(null)} />
      )}
    </>
  );
}
