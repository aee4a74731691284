import { createContext, use, useSyncExternalStore } from 'react';

import type { Move } from '@/data/moves/move';
import type { CoachScript } from '@/domain/player/moveScript';
import { getCurrentStep, type Timeline } from '@/domain/player/timeline';
import type { PlayerStep } from '@/domain/records/playerState';

import { getCurrentMove } from '../model/currentMove';
import type { PlayerController } from '../model/playerController';

export const PlayerContext = createContext<PlayerController | null>(null);

export function usePlayer(): PlayerController {
  const player = use(PlayerContext);
  if (!player) throw new Error('usePlayer requires a PlayerContext provider.');
  return player;
}

/** Renders again only when the selected value changes, so `selector` must not create objects. */
export function usePlayerSelector<Value>(
  selector: (timeline: Timeline, script: CoachScript) => Value,
): Value {
  const player = usePlayer();
  return useSyncExternalStore(player.subscribe, () =>
    selector(player.getTimeline(), player.getScript()),
  );
}

/** During a rest, the step that follows it. */
export function useCurrentStep(): PlayerStep & { move: Move } {
  const step = usePlayerSelector(({ run }) => getCurrentStep(run));
  const move = usePlayerSelector(({ run }) => getCurrentMove(run));
  return { ...step, move };
}
