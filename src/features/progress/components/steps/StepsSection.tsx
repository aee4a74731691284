import { type ReactElement, useState } from 'react';

import { DateSwitcher } from '@/components/calendar/DateSwitcher';
import { useTabDate } from '@/components/calendar/useTabDate';
import { ScreenScrollArea } from '@/components/navigation/ScreenScrollArea';
import { Column, Columns } from '@/components/ui/Columns';
import { sumSteps } from '@/domain/steps/stepTotals';
import { getYearMonth, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectStepEntriesByDate } from '@/state/stepEntries';
import { useLoadedMonths } from '@/state/useLoadedDocuments';

import { AddStepsSheet } from './AddStepsSheet';
import { DailyStepsCard } from './DailyStepsCard';
import { StepEntryList } from './StepEntryList';
import { WeeklyStepsCard } from './WeeklyStepsCard';
import { useStepActions } from '../../hooks/useStepActions';

export function StepsSection(): ReactElement {
  const { date, today, pastDate, selectDate } = useTabDate();
  const loadStatus = useLoadedMonths('stepEntries', [getYearMonth(date)]);
  const entries = useAppSelector((state) => selectStepEntriesByDate(state, date));
  const { addSteps, deleteEntry } = useStepActions();
  const [isAddingSteps, setIsAddingSteps] = useState(false);

  function submitSteps(steps: number, entryDate?: LocalDate): void {
    addSteps(steps, entryDate);
    selectDate(entryDate);
  }

  return (
    <ScreenScrollArea>
      <DateSwitcher date={date} today={today} onChange={selectDate} />
      <Columns>
        <Column>
          <DailyStepsCard
            totalSteps={sumSteps(entries)}
            onQuickAdd={(steps) => addSteps(steps, pastDate)}
            onCustomAdd={() => setIsAddingSteps(true)}
          />
        </Column>
        <Column>
          <WeeklyStepsCard today={today} selectedDate={date} />
        </Column>
      </Columns>
      {(loadStatus === 'loaded' || entries.length > 0) && (
        <StepEntryList entries={entries} pastDate={pastDate} onDelete={deleteEntry} />
      )}
      {isAddingSteps && (
        <AddStepsSheet
          initialDate={pastDate}
          onSubmit={submitSteps}
          onClose={() => setIsAddingSteps(false)}
        />
      )}
    </ScreenScrollArea>
  );
}
