import type { TranslationKey } from '@/domain/localization/translationKey';
import type { Comfort } from '@/domain/records/profile';

import type { SessionId } from './sessionMoves';
import type { MoveId } from '../moves/moveIds';

export type ProgramId = 'standing' | 'seated' | 'walking' | 'yoga' | 'morning' | 'wall';

type ProgramDefinition = {
  id: ProgramId;
  position: 'standing' | 'chair' | 'walking' | 'wall';
  sessionIds: readonly SessionId[];
  restSec: number;
  coverMoveId: MoveId;
};

export type Program = ProgramDefinition & { nameKey: TranslationKey };

const PROGRAM_DEFINITIONS: readonly ProgramDefinition[] = [
  {
    id: 'standing',
    position: 'standing',
    sessionIds: ['flow-1', 'flow-2', 'flow-3', 'flow-4'],
    restSec: 10,
    coverMoveId: 'single-whip',
  },
  {
    id: 'seated',
    position: 'chair',
    sessionIds: ['seated-1', 'seated-2', 'seated-3', 'seated-4'],
    restSec: 10,
    coverMoveId: 'seated-cloud-hands',
  },
  {
    id: 'walking',
    position: 'walking',
    sessionIds: ['walk-1', 'walk-2', 'walk-3', 'walk-4'],
    restSec: 10,
    coverMoveId: 'walk-forward',
  },
  {
    id: 'yoga',
    position: 'chair',
    sessionIds: ['yoga-1', 'yoga-2', 'yoga-3', 'yoga-4'],
    restSec: 10,
    coverMoveId: 'chair-side-bend',
  },
  {
    id: 'morning',
    position: 'standing',
    sessionIds: ['morning-1', 'morning-2', 'morning-3', 'morning-4'],
    restSec: 10,
    coverMoveId: 'morning-reach',
  },
  {
    id: 'wall',
    position: 'wall',
    sessionIds: ['wall-1', 'wall-2', 'wall-3', 'wall-4'],
    restSec: 15,
    coverMoveId: 'wall-one-leg',
  },
];

export const PROGRAMS: readonly Program[] = PROGRAM_DEFINITIONS.map((definition) => ({
  ...definition,
  nameKey: `catalog.programs.${definition.id}.name`,
}));

/** The first session of the program that matches each comfort level. */
export const SUGGESTED_SESSION_BY_COMFORT: Record<Comfort, SessionId> = {
  standing: 'flow-1',
  chair: 'seated-1',
  mobility: 'morning-1',
};
