import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getYearMonth, type LocalDate, type YearMonth } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { MonthCalendar } from './MonthCalendar';
import { Icon } from '../ui/Icon';
import { LabeledField } from '../ui/LabeledField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type DateFieldProps = { date: LocalDate; today: LocalDate; onChange: (date: LocalDate) => void };

/** A form field that picks a date no later than `today` from a calendar. */
export function DateField({ date, today, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  // Null while the calendar is closed.
  const [visibleMonth, setVisibleMonth] = useState<YearMonth | null>(null);
  const dateText = date === today ? t('calendar.today') : formatDate(date, 'long');

  function openCalendar(): void {
    Keyboard.dismiss();
    setVisibleMonth(getYearMonth(date));
  }

  function selectDate(selectedDate: LocalDate): void {
    setVisibleMonth(null);
    onChange(selectedDate);
  }

  return (
    <LabeledField label={t('calendar.date')}>
      <Touchable
        aria-label={joinPhrases(t('calendar.date'), dateText)}
        onPress={openCalendar}
        style={styles.button}
      >
        <Text style={styles.value}>{dateText}</Text>
        <Icon icon={CalendarDays} color="accent" />
      </Touchable>
      {visibleMonth !== null && (
        <Sheet title={t('calendar.chooseDate')} onClose={() => setVisibleMonth(null)}>
          <MonthCalendar
            hasFixedHeight
            month={visibleMonth}
            today={today}
            selectedDate={date}
            onChangeMonth={setVisibleMonth}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </LabeledField>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  value: { flex: 1 },
}));
