import { useState } from 'react';

import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';

export type SelectedDate = {
  date: LocalDate;
  today: LocalDate;
  /** Undefined while today is selected. A new record then takes its date from the clock. */
  pastDate: LocalDate | undefined;
  selectDate: (date: LocalDate | undefined) => void;
};

/** A selected date that follows today across midnight unless an earlier day is selected. */
export function useSelectedDate(initialDate?: LocalDate): SelectedDate {
  const today = useAppSelector(selectToday);
  const [pastDate, setPastDate] = useState(initialDate);
  return {
    date: pastDate ?? today,
    today,
    pastDate,
    selectDate: (date) => setPastDate(date && date < today ? date : undefined),
  };
}
