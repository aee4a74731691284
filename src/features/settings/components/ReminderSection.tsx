import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatters } from '@/components/formatters/useTimeFormatters';
import { ReminderProblemNotice } from '@/components/preferences/ReminderProblemNotice';
import { ReminderTimeSheet } from '@/components/preferences/ReminderTimeSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectReminderSettings, updateReminderSettings } from '@/state/reminderSettings';
import { enableReminder } from '@/state/reminders/enableReminder';
import { selectReminderProblem } from '@/state/reminders/remindersSlice';
import { SPACING } from '@/theme/metrics';

import { ModalItem } from './ModalItem';
import { SettingIcon } from './SettingIcon';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatters();
  const dispatch = useAppDispatch();
  const { enabled, time } = useAppSelector(selectReminderSettings);
  const problem = useAppSelector(selectReminderProblem);
  // `enabled` outlives a revoked permission, so reminders resume when it is granted again.
  const isActive = enabled && problem !== 'permissionDenied';

  const [setEnabled] = useAsyncAction(async (shouldEnable: boolean) => {
    if (shouldEnable) await dispatch(enableReminder());
    else dispatch(updateReminderSettings({ enabled: false }));
  });

  return (
    <Section title={t('settings.reminder.title')}>
      <ListCard>
        <View>
          <SwitchItem
            leading={<SettingIcon icon={Bell} />}
            title={t('reminders.dailyReminder')}
            detail={t('reminders.description')}
            value={isActive}
            onChange={setEnabled}
          />
          {problem && (
            <View style={styles.problem}>
              <ReminderProblemNotice />
            </View>
          )}
        </View>
        <ModalItem
          icon={Clock}
          title={t('reminders.time')}
          detail={formatTime(time)}
          renderModal={(onClose) => <ReminderTimeSheet onClose={onClose} />}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
