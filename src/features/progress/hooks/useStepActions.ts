import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import type { StepEntry } from '@/domain/records/stepEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppDispatch } from '@/state/hooks';
import { addStepEntry, deleteStepEntry, saveStepEntry } from '@/state/stepEntries';

type StepActions = {
  addSteps: (steps: number, date?: LocalDate) => void;
  deleteEntry: (entry: StepEntry) => void;
};

/** Each action shows a snackbar with Undo. */
export function useStepActions(): StepActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();

  function addSteps(steps: number, date?: LocalDate): void {
    const entry = dispatch(addStepEntry(steps, date));
    showSnackbar({
      message: t('progress.steps.added', { count: steps }),
      onUndo: () => dispatch(deleteStepEntry(entry)),
    });
  }

  function deleteEntry(entry: StepEntry): void {
    dispatch(deleteStepEntry(entry));
    showSnackbar({
      message: t('progress.steps.deleted', { count: entry.steps }),
      onUndo: () => dispatch(saveStepEntry(entry)),
    });
  }

  return { addSteps, deleteEntry };
}
