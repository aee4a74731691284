import { type Dispatch, type SetStateAction, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import {
  getRoutineFields,
  type RoutineDraft,
  type RoutineDraftErrors,
  validateDraft,
} from '@/domain/routines/routineDraft';
import { useServices } from '@/services/useServices';
import { useAppDispatch } from '@/state/hooks';
import { deleteRoutine, saveRoutine } from '@/state/routines';

type FormStatus = 'editing' | 'invalid' | 'saved' | 'deleted';

type RoutineForm = {
  draft: RoutineDraft;
  setDraft: Dispatch<SetStateAction<RoutineDraft>>;
  status: FormStatus;
  /** Empty until a submission fails. */
  errors: RoutineDraftErrors;
  /** Saves a valid draft. Returns the validation errors. */
  submitDraft: () => RoutineDraftErrors;
  deleteStoredRoutine: () => void;
};

export function useRoutineForm(initialDraft: RoutineDraft, routineId?: string): RoutineForm {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  // A fixed id makes a repeated save idempotent.
  const [id] = useState(() => routineId ?? device.createId());
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<FormStatus>('editing');
  const errors = validateDraft(draft);

  // The Undo of a removed step has no effect once the draft is discarded.
  const hideUndoSnackbar = useEffectEvent(() => {
    if (status === 'editing' || status === 'invalid') showSnackbar(null);
  });
  useEffect(() => () => hideUndoSnackbar(), []);

  function submitDraft(): RoutineDraftErrors {
    if (errors.name || errors.steps) {
      setStatus('invalid');
    } else {
      dispatch(saveRoutine({ ...getRoutineFields(draft), id }));
      showSnackbar({ message: t('routines.saved') });
      setStatus('saved');
    }
    return errors;
  }

  function deleteStoredRoutine(): void {
    dispatch(deleteRoutine(id));
    showSnackbar({ message: t('routines.delete.done') });
    setStatus('deleted');
  }

  return {
    draft,
    setDraft,
    status,
    errors: status === 'invalid' ? errors : {},
    submitDraft,
    deleteStoredRoutine,
  };
}
