import type { ReactElement } from 'react';

import { findSession } from '@/data/sessions/sessions';
import type { PracticePlan } from '@/domain/practice/practicePlan';

import { MoveThumbnail } from '../moves/MoveThumbnail';

type PracticeCoverProps = { plan: PracticePlan; width: number; height: number };

/** A session's cover move or a routine's first move, in the version that will be played. */
export function PracticeCover({ plan, width, height }: PracticeCoverProps): ReactElement {
  const session = plan.sourceType === 'session' ? findSession(plan.sourceId) : undefined;
  const step = plan.steps.find(({ moveId }) => moveId === session?.coverMoveId) ?? plan.steps[0];
  return (
    <MoveThumbnail moveId={step?.moveId} version={step?.version} width={width} height={height} />
  );
}
