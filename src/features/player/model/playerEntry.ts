import * as v from 'valibot';

import { createRun } from '@/domain/player/timeline';
import type { PlayerRun, PlayerState } from '@/domain/records/playerState';
import { PracticeSourceSchema } from '@/domain/records/practiceLog';
import { getCurrentDate } from '@/services/clock/clock';
import type { Services } from '@/services/services';
import { selectPlayerSnapshot } from '@/state/playerSnapshot';
import { selectPracticePlan } from '@/state/practicePlan';
import { selectProfile } from '@/state/profile';
import type { RootState } from '@/state/types';

import { isPlayable } from './currentMove';

type PlayerEntry =
  | { kind: 'new' | 'resumed'; run: PlayerRun }
  | { kind: 'interrupted'; snapshot: PlayerState }
  | { kind: 'notFound' };

/** Decides what the route's `params` open. An interrupted run is never replaced without asking. */
export function resolvePlayerEntry(
  params: Record<string, unknown>,
  state: RootState,
  { clock, device }: Services,
): PlayerEntry {
  const snapshot = selectPlayerSnapshot(state);
  if (snapshot && isPlayable(snapshot)) {
    const isAccepted = params.resumeSavedAt === snapshot.savedAt;
    return isAccepted ? { kind: 'resumed', run: snapshot } : { kind: 'interrupted', snapshot };
  }

  const plan = v.is(PracticeSourceSchema, params) ? selectPracticePlan(state, params) : undefined;
  if (!plan || !isPlayable(plan)) return { kind: 'notFound' };
  const run = createRun(plan, {
    logId: device.createId(),
    startDate: getCurrentDate(clock),
    mirrored: selectProfile(state).mirrorDefault,
  });
  return { kind: 'new', run };
}
