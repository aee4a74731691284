import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import {
  getYearMonth,
  listWeekDates,
  type LocalDate,
  type YearMonth,
} from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { CalendarDay, CalendarDayContext, type CalendarDayOptions } from './CalendarDay';
import { MonthHeader } from './MonthHeader';
import { MAX_GRID_TEXT_SCALE, MIN_GRID_WIDTH } from './calendarLayout';
import { Text } from '../ui/Text';

const MONDAY = 1;
const MAX_WEEK_COUNT = 6;

// The library reads its theme only at mount, so the theme holds nothing that can change.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type MonthCalendarProps = CalendarDayOptions & {
  month: YearMonth;
  /** Reserves six rows, so that the arrows of a bottom-aligned calendar do not move. */
  hasFixedHeight?: boolean;
  onChangeMonth: (month: YearMonth) => void;
};

function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({
  month,
  hasFixedHeight,
  onChangeMonth,
  ...dayOptions
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  // Where its parent is too narrow, the calendar extends into the parent's padding.
  const minWidth = Math.min(MIN_GRID_WIDTH, windowWidth - SPACING.xs);

  function describeDate(date: LocalDate): string {
    const relativeName = date === dayOptions.today ? t('calendar.today') : '';
    return joinPhrases(formatDate(date, 'weekdayLong'), relativeName);
  }

  return (
    <View style={[styles.calendar, { minWidth }]}>
      <MonthHeader
        month={month}
        maxMonth={getYearMonth(dayOptions.today)}
        onChange={onChangeMonth}
      />
      <View role="radiogroup" aria-label={t('calendar.chooseDate')} style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {listWeekDates(dayOptions.today).map((date) => (
            <Text
              key={date}
              variant="captionStrong"
              color="secondaryText"
              align="center"
              maxScale={MAX_GRID_TEXT_SCALE}
              style={styles.weekday}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
        <CalendarDayContext value={{ ...dayOptions, describeDate }}>
          {/* Remounting by key avoids the library's own month announcement, which is in English. */}
          <Calendar
            key={month}
            current={`${month}-01`}
            customHeader={EmptyHeader}
            dayComponent={CalendarDay}
            firstDay={MONDAY}
            hideExtraDays
            style={[styles.weeks, hasFixedHeight && styles.fixedHeightWeeks]}
            theme={GRID_THEME}
          />
        </CalendarDayContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', gap: SPACING.md, width: '100%' },
  grid: { gap: SPACING.xs },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  weeks: { paddingLeft: 0, paddingRight: 0 },
  fixedHeightWeeks: { minHeight: MAX_WEEK_COUNT * MIN_TARGET_SIZE },
});
