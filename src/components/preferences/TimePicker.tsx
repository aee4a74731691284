import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { LocalTime } from '@/domain/time/timeZone';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useTimeFormatters } from '../formatters/useTimeFormatters';
import { PickerField } from '../ui/PickerField';

function listTwoDigitNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24);
const MINUTE_OPTIONS = listTwoDigitNumbers(60).map((minute) => ({ value: minute, label: minute }));

type TimePickerProps = { value: LocalTime; onChange: (time: LocalTime) => void };

/** On a 12-hour clock each hour's label includes its day period, so there is no third field. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { formatHour } = useTimeFormatters();
  const selectedHour = value.slice(0, 2);
  const selectedMinute = value.slice(3);
  // Two stacked iOS wheels would overflow the sheet and capture the drags that scroll it.
  const isRow = !isCompact || Platform.OS === 'ios';

  return (
    <View style={[styles.fields, isRow && styles.row]}>
      <View style={isRow && styles.hourColumn}>
        <PickerField
          label={t('reminders.hour')}
          options={HOURS.map((hour) => ({ value: hour, label: formatHour(`${hour}:00`) }))}
          value={selectedHour}
          onChange={(hour) => onChange(`${hour}:${selectedMinute}`)}
        />
      </View>
      <View style={isRow && styles.minuteColumn}>
        <PickerField
          label={t('reminders.minute')}
          options={MINUTE_OPTIONS}
          value={selectedMinute}
          onChange={(minute) => onChange(`${selectedHour}:${minute}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  hourColumn: { flex: 3 },
  minuteColumn: { flex: 2 },
});
