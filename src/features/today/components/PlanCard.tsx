import type { ReactElement } from 'react';

import { summarizePracticeLogs } from '@/domain/practice/practiceSummary';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectPracticeLogsByDate } from '@/state/practiceLogs';
import { selectPlannedSessionId, selectPracticePlan } from '@/state/practicePlan';

import { PracticeDoneCard } from './PracticeDoneCard';
import { RestDayCard } from './RestDayCard';
import { SessionCard } from './SessionCard';

export function PlanCard({ today }: { today: LocalDate }): ReactElement {
  const logs = useAppSelector((state) => selectPracticeLogsByDate(state, today));
  const sourceId = useAppSelector(selectPlannedSessionId);
  const plan = useAppSelector((state) =>
    sourceId ? selectPracticePlan(state, { sourceType: 'session', sourceId }) : undefined,
  );

  if (logs.some(({ status }) => status === 'completed')) {
    return <PracticeDoneCard practicedSec={summarizePracticeLogs(logs).durationSec} plan={plan} />;
  }
  return plan ? <SessionCard plan={plan} /> : <RestDayCard />;
}
