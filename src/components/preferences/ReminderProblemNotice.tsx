import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/useServices';
import { useAppSelector } from '@/state/hooks';
import { selectReminderProblem } from '@/state/reminders/remindersSlice';

import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';

export function ReminderProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const problem = useAppSelector(selectReminderProblem);
  if (!problem) return null;

  return (
    <>
      <ErrorMessage message={t(`reminders.problems.${problem}`)} />
      {problem === 'permissionDenied' && (
        <Button
          label={t('reminders.openSystemSettings')}
          variant="secondary"
          onPress={() => reminders.openSystemSettings()}
        />
      )}
    </>
  );
}
