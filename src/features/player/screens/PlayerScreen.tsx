import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { navigateBack } from '@/components/navigation/navigate';
import { ResumeDialog } from '@/components/practice/ResumeDialog';
import { usePracticeName } from '@/components/practice/usePracticeName';
import { useServices } from '@/services/useServices';
import { useAppStore } from '@/state/hooks';

import { Player } from '../components/Player';
import { PlayerProvider } from '../components/PlayerProvider';
import { resolvePlayerEntry } from '../model/playerEntry';

export function PlayerScreen(): ReactElement {
  const params = useLocalSearchParams();
  const store = useAppStore();
  const services = useServices();
  const getPracticeName = usePracticeName();
  // Resolved once, because the run's own snapshots must not be taken for an interrupted run.
  const [entry, setEntry] = useState(() => resolvePlayerEntry(params, store.getState(), services));

  useEffect(() => {
    if (entry.kind === 'new') services.usage.track('practiceStarted');
  }, [entry, services]);

  if (entry.kind === 'notFound') return <NotFoundScreen />;
  if (entry.kind === 'interrupted') {
    return (
      <StackScreen title={getPracticeName(entry.snapshot)}>
        <ResumeDialog
          snapshot={entry.snapshot}
          onResume={() => setEntry({ kind: 'resumed', run: entry.snapshot })}
          onDeclined={navigateBack}
        />
      </StackScreen>
    );
  }
  return (
    <PlayerProvider run={entry.run}>
      <Player />
    </PlayerProvider>
  );
}
