import type { SessionId } from './sessionMoves';
import type { MoveId } from '../moves/moveIds';

/** The move whose still pose illustrates each session. */
export const COVER_MOVE_ID_BY_SESSION: Record<SessionId, MoveId> = {
  'flow-1': 'cloud-hands',
  'flow-2': 'white-crane',
  'flow-3': 'golden-rooster',
  'flow-4': 'single-whip',
  'seated-1': 'seated-cloud-hands',
  'seated-2': 'seated-rainbow',
  'seated-3': 'seated-heaven-earth',
  'seated-4': 'seated-heel-kick',
  'walk-1': 'walk-bow-rock',
  'walk-2': 'walk-forward',
  'walk-3': 'walk-side-step',
  'walk-4': 'walk-crane-step',
  'yoga-1': 'chair-side-bend',
  'yoga-2': 'chair-cactus',
  'yoga-3': 'chair-march',
  'yoga-4': 'chair-warrior',
  'morning-1': 'morning-reach',
  'morning-2': 'morning-ankle-circle',
  'morning-3': 'morning-march',
  'morning-4': 'hold-up-sky',
  'wall-1': 'wall-push-up',
  'wall-2': 'wall-one-leg',
  'wall-3': 'wall-angel',
  'wall-4': 'wall-side-leg',
};
