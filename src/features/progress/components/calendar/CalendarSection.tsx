import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { MIN_GRID_WIDTH } from '@/components/calendar/calendarLayout';
import { useSelectedDate } from '@/components/calendar/useSelectedDate';
import { ScreenScrollArea } from '@/components/navigation/ScreenScrollArea';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { summarizePracticeLogs } from '@/domain/practice/practiceSummary';
import type { PracticeLog } from '@/domain/records/practiceLog';
import { getYearMonth, type YearMonth } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectPracticeLogsByMonth } from '@/state/practiceLogs';
import { useLoadedMonths } from '@/state/useLoadedDocuments';
import { SPACING } from '@/theme/metrics';

import { DayPractices } from './DayPractices';
import { MonthSummary } from './MonthSummary';
import { NoteSheet } from './NoteSheet';

/** In a narrower window the grid needs the screen's padding, so the card spans the full width. */
const MIN_INSET_WINDOW_WIDTH = MIN_GRID_WIDTH + 2 * SPACING.lg + SPACING.xs;

export function CalendarSection(): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const { date, today, selectDate } = useSelectedDate();
  const [selectedMonth, setSelectedMonth] = useState<YearMonth>();
  const [editedLog, setEditedLog] = useState<PracticeLog>();
  const month = selectedMonth ?? getYearMonth(date);
  const isLoaded = useLoadedMonths('practiceLogs', [month]) === 'loaded';
  const logs = useAppSelector((state) => selectPracticeLogsByMonth(state, month));
  const { practicedDates, durationSec } = summarizePracticeLogs(logs);
  const isDateVisible = getYearMonth(date) === month;

  return (
    <ScreenScrollArea>
      <Card style={windowWidth < MIN_INSET_WINDOW_WIDTH && styles.fullWidthCard}>
        <MonthCalendar
          month={month}
          today={today}
          selectedDate={date}
          marks={{ dates: practicedDates, label: t('calendar.practiced') }}
          onChangeMonth={setSelectedMonth}
          onSelectDate={selectDate}
        />
        {isLoaded && (
          <>
            <Divider />
            <MonthSummary dayCount={practicedDates.size} durationSec={durationSec} />
          </>
        )}
      </Card>
      {logs.length > 0 &&
        (isDateVisible ? (
          <DayPractices
            date={date}
            logs={logs.filter((log) => log.date === date)}
            onEditNote={setEditedLog}
          />
        ) : (
          <EmptyMessage icon={CalendarDays} message={t('progress.calendar.selectDay')} />
        ))}
      {editedLog && <NoteSheet log={editedLog} onClose={() => setEditedLog(undefined)} />}
    </ScreenScrollArea>
  );
}

const styles = StyleSheet.create({
  fullWidthCard: {
    marginHorizontal: -SPACING.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
