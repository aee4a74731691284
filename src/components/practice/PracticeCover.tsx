import type { ReactElement } from 'react';

import type { PracticePlan } from '@/domain/practice/practicePlan';

import { getCoverStep } from './getCoverStep';
import { MoveThumbnail } from '../moves/MoveThumbnail';

type PracticeCoverProps = { plan: PracticePlan; width: number; height: number };

export function PracticeCover({ plan, width, height }: PracticeCoverProps): ReactElement {
  const step = getCoverStep(plan);
  return (
    <MoveThumbnail moveId={step?.moveId} version={step?.version} width={width} height={height} />
  );
}
