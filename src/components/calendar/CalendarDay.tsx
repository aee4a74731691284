import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars/src/types';

import type { LocalDate } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { MAX_GRID_TEXT_SCALE } from './calendarLayout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DISC_SIZE = 38;

export type CalendarDayOptions = {
  /** The last selectable date. */
  today: LocalDate;
  selectedDate: LocalDate | undefined;
  /** `label` says what a mark means, for screen readers. */
  marks?: { dates: ReadonlySet<LocalDate>; label: string };
  onSelectDate: (date: LocalDate) => void;
};

type CalendarDayContextValue = CalendarDayOptions & { describeDate: (date: LocalDate) => string };

/** react-native-calendars passes no custom props to its `dayComponent`. */
export const CalendarDayContext = createContext<CalendarDayContextValue | null>(null);

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const options = use(CalendarDayContext);
  if (!options || !dateData) return null;

  const { today, selectedDate, marks, describeDate, onSelectDate } = options;
  const date = dateData.dateString;
  const isToday = date === today;
  const isSelected = date === selectedDate;
  const isMarked = marks !== undefined && marks.dates.has(date);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinPhrases(describeDate(date), isMarked ? marks.label : '')}
      disabled={date > today}
      onPress={() => onSelectDate(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View
        style={[
          styles.disc,
          isToday && !isSelected && styles.todayDisc,
          isMarked && styles.markedDisc,
        ]}
      >
        <Text
          variant={isMarked || isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isMarked ? 'onAccent' : 'text'}
          maxScale={MAX_GRID_TEXT_SCALE}
        >
          {dateData.day}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Seven full-size targets do not fit in the narrowest windows.
    minWidth: 0,
    borderRadius: RADIUS.sm,
    borderCurve: 'continuous',
  },
  selectedCell: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.hero },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.full,
  },
  todayDisc: { borderWidth: 2, borderColor: colors.accent },
  markedDisc: { backgroundColor: colors.accent },
}));
