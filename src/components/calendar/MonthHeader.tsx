import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { addCalendarMonths, type YearMonth } from '@/domain/time/localDate';
import { useFormatters } from '@/localization/useFormatters';
import { SPACING } from '@/theme/metrics';

import { MAX_GRID_TEXT_SCALE } from './calendarLayout';
import { Heading } from '../ui/Heading';
import { IconButton } from '../ui/IconButton';

type MonthHeaderProps = {
  month: YearMonth;
  maxMonth: YearMonth;
  onChange: (month: YearMonth) => void;
};

export function MonthHeader({ month, maxMonth, onChange }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatMonth(yearMonth: YearMonth): string {
    return formatDate(`${yearMonth}-01`, 'monthYear');
  }

  function changeMonth(offset: number): void {
    const nextMonth = addCalendarMonths(month, offset);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
    onChange(nextMonth);
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <Heading align="center" maxScale={MAX_GRID_TEXT_SCALE} style={styles.title}>
        {formatMonth(month)}
      </Heading>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        disabled={month >= maxMonth}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
});
