import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { addCalendarDays, countCalendarDays, type LocalDate } from '@/domain/time/localDate';
import { useFormatters } from '@/localization/useFormatters';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type DateSwitcherProps = { date: LocalDate; today: LocalDate; onChange: (date: LocalDate) => void };

export function DateSwitcher({ date, today, onChange }: DateSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const daysAgo = countCalendarDays(date, today);
  const relativeDayNames = [t('calendar.today'), t('calendar.yesterday')];
  const dayName = relativeDayNames[daysAgo] ?? formatDate(date, 'weekdayName');
  const fullDate = formatDate(date, 'long');

  function changeDate(nextDate: LocalDate): void {
    AccessibilityInfo.announceForAccessibility(formatDate(nextDate, 'weekdayLong'));
    onChange(nextDate);
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousDay')}
          onPress={() => changeDate(addCalendarDays(date, -1))}
        />
        <View accessible style={styles.date}>
          <Text variant="subheading" align="center">
            {dayName}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {fullDate}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextDay')}
          disabled={daysAgo <= 0}
          onPress={() => changeDate(addCalendarDays(date, 1))}
        />
      </View>
      {daysAgo > 1 && (
        <Button label={t('calendar.showToday')} variant="plain" onPress={() => changeDate(today)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1 },
});
