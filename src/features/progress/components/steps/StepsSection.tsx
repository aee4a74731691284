import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { DateSwitcher } from '@/components/calendar/DateSwitcher';
import { sumSteps } from '@/domain/steps/stepTotals';
import { getYearMonth, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector, useLoadedMonths } from '@/state/hooks';
import { selectStepEntriesByDate } from '@/state/stepEntries';

import { AddStepsSheet } from './AddStepsSheet';
import { DailyStepsCard } from './DailyStepsCard';
import { StepEntryList } from './StepEntryList';
import { WeeklyStepsCard } from './WeeklyStepsCard';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useStepActions } from '../../hooks/useStepActions';
import { SectionScrollArea } from '../SectionScrollArea';

export function StepsSection(): ReactElement {
  const navigation = useNavigation();
  const { date, today, pastDate, selectDate } = useSelectedDate();
  const loadStatus = useLoadedMonths('stepEntries', [getYearMonth(date)]);
  const entries = useAppSelector((state) => selectStepEntriesByDate(state, date));
  const { addSteps, deleteEntry } = useStepActions();
  const [isAddingSteps, setIsAddingSteps] = useState(false);

  // The tab stays mounted, so without a reset the next visit would add steps to an earlier day.
  useEffect(
    () => navigation.addListener('blur', () => selectDate(undefined)),
    [navigation, selectDate],
  );

  function submitSteps(steps: number, entryDate?: LocalDate): void {
    addSteps(steps, entryDate);
    selectDate(entryDate);
  }

  return (
    <SectionScrollArea>
      <DateSwitcher date={date} today={today} onChange={selectDate} />
      <DailyStepsCard
        totalSteps={sumSteps(entries)}
        onQuickAdd={(steps) => addSteps(steps, pastDate)}
        onCustomAdd={() => setIsAddingSteps(true)}
      />
      <WeeklyStepsCard today={today} selectedDate={date} />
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
    </SectionScrollArea>
  );
}
