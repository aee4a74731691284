import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MoveLibrary } from '@/components/moves/MoveLibrary';
import { MoveTile } from '@/components/moves/MoveTile';

import type { PanelProps } from './ScrollingPanel';

export function MovesPanel({ header }: PanelProps): ReactElement {
  return (
    <MoveLibrary
      header={header}
      renderMove={(move) => (
        <MoveTile move={move} onPress={() => router.navigate(`/moves/${move.id}`)} />
      )}
    />
  );
}
