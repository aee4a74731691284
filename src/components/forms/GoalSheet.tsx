import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseInteger } from '@/domain/numbers/parseNumber';
import { GOAL_RANGES, type Goals } from '@/domain/records/goals';
import { selectGoals, updateGoals } from '@/state/goals';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { useNumberField } from './useNumberField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

type GoalSheetProps = { goal: keyof Goals; onClose: () => void };

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goals = useAppSelector(selectGoals);
  const { fieldProps, isDirty, validateText } = useNumberField({
    initialText: String(goals[goal]),
    range: GOAL_RANGES[goal],
    parseText: parseInteger,
  });

  function saveGoal(): void {
    const value = validateText();
    if (value === null) return;
    dispatch(updateGoals({ [goal]: value }));
    onClose();
  }

  return (
    <Sheet
      title={t(`measures.goals.${goal}.title`)}
      footer={<Button label={t('common.save')} onPress={saveGoal} />}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t(`measures.goals.${goal}.label`)}
        inputMode="numeric"
        onSubmitEditing={saveGoal}
        {...fieldProps}
      />
    </Sheet>
  );
}
