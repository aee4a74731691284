import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerRun } from '@/domain/records/playerState';
import { useServices } from '@/services/useServices';
import { useAppStore } from '@/state/hooks';

import { PlayerContext } from '../hooks/usePlayer';
import { createPlayerController } from '../model/playerController';

export function PlayerProvider({
  run,
  children,
}: PropsWithChildren<{ run: PlayerRun }>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const services = useServices();
  const [player] = useState(() => createPlayerController(run, { store, services, t }));
  return <PlayerContext value={player}>{children}</PlayerContext>;
}
