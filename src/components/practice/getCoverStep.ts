import { findSession } from '@/data/sessions/sessions';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import type { PlayerStep } from '@/domain/records/playerState';

/** A session's cover move or a routine's first move, in the version that will be played. */
export function getCoverStep(plan: PracticePlan): PlayerStep | undefined {
  const session = plan.sourceType === 'session' ? findSession(plan.sourceId) : undefined;
  return plan.steps.find(({ moveId }) => moveId === session?.coverMoveId) ?? plan.steps[0];
}
