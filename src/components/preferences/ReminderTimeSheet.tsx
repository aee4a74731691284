import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isInQuietHours, QUIET_END, QUIET_START } from '@/domain/records/reminderSettings';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectReminderSettings, updateReminderSettings } from '@/state/reminderSettings';

import { TimePicker } from './TimePicker';
import { useTimeFormatters } from '../formatters/useTimeFormatters';
import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Android can deliver an inexact alarm an hour late, which from this time is in quiet hours. */
const LATE_DELIVERY_START = '21:00';

export function ReminderTimeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatters();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectReminderSettings);
  const [time, setTime] = useState(settings.time);

  const isAllowed = !isInQuietHours(time);
  const mayArriveLate = Platform.OS === 'android' && isAllowed && time >= LATE_DELIVERY_START;
  const quietHours = { start: formatTime(QUIET_START), end: formatTime(QUIET_END) };

  function saveTime(): void {
    if (!isAllowed) return;
    dispatch(updateReminderSettings({ time }));
    onClose();
  }

  return (
    <Sheet
      title={t('reminders.time')}
      footer={
        <>
          {!isAllowed && <ErrorMessage message={t('reminders.quietHoursError', quietHours)} />}
          <Button label={t('common.save')} onPress={saveTime} />
        </>
      }
      onClose={onClose}
    >
      <TimePicker value={time} onChange={setTime} />
      {mayArriveLate && (
        <Text color="secondaryText">{t('reminders.lateDelivery', quietHours)}</Text>
      )}
    </Sheet>
  );
}
