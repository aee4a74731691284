import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectReminderSettings } from '@/state/reminderSettings';
import { enableReminder } from '@/state/reminders/enableReminder';
import { SPACING } from '@/theme/metrics';

import { FitStepLayout } from './FitStepLayout';
import { ReminderProblemNotice } from './ReminderProblemNotice';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { useTimeFormatters } from '../formatters/useTimeFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';

export function ReminderStep({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatters();
  const dispatch = useAppDispatch();
  const { time } = useAppSelector(selectReminderSettings);
  const [openModal, setOpenModal] = useState<'time' | 'problem' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  const [submitReminder] = useAsyncAction(async () => {
    const isEnabled = await dispatch(enableReminder());
    if (isEnabled) onFinish();
    else setOpenModal('problem');
  });

  return (
    <FitStepLayout
      step="reminder"
      submitLabel={t('reminders.remindMe')}
      onSubmit={submitReminder}
      onSkip={onFinish}
    >
      <Card variant="hero" style={styles.card}>
        <Icon icon={Bell} color="accent" size={40} />
        <Text variant="display" align="center">
          {formatTime(time)}
        </Text>
        <Button
          label={t('reminders.changeTime')}
          variant="secondary"
          onPress={() => setOpenModal('time')}
        />
      </Card>
      {openModal === 'time' && <ReminderTimeSheet onClose={closeModal} />}
      {openModal === 'problem' && (
        <Dialog
          title={t('reminders.notEnabled.title')}
          message={t('reminders.notEnabled.message')}
          actions={<Button label={t('common.close')} onPress={closeModal} />}
          onClose={closeModal}
        >
          <ReminderProblemNotice />
        </Dialog>
      )}
    </FitStepLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
});
