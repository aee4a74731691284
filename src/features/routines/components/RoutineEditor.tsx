import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StackScreen } from '@/components/navigation/StackScreen';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { TextField } from '@/components/ui/TextField';
import { MAX_ROUTINE_NAME_LENGTH } from '@/domain/records/routine';
import { hasDraftChanged, type RoutineDraft } from '@/domain/routines/routineDraft';

import { DeleteRoutineButton } from './DeleteRoutineButton';
import { DraftStepsSection } from './DraftStepsSection';
import { DraftTotal } from './DraftTotal';
import { TimersSection } from './TimersSection';
import { useRoutineForm } from '../hooks/useRoutineForm';

type RoutineEditorProps = {
  initialDraft: RoutineDraft;
  /** Omitted for a new routine. */
  routineId?: string;
};

export function RoutineEditor({ initialDraft, routineId }: RoutineEditorProps): ReactElement {
  const { t } = useTranslation();
  const nameInputRef = useRef<TextInput>(null);
  const { draft, setDraft, status, errors, submitDraft, deleteStoredRoutine } = useRoutineForm(
    initialDraft,
    routineId,
  );
  const isNew = routineId === undefined;

  // Navigating back would open the page of the deleted routine.
  useEffect(() => {
    if (status === 'deleted') router.dismissTo('/programs?section=routines');
  }, [status]);

  function submitForm(): void {
    const { name: nameError } = submitDraft();
    if (nameError) nameInputRef.current?.focus();
  }

  // The gesture root encloses the scroll view so that a drag can cancel its scrolling.
  return (
    <GestureHandlerRootView>
      <StackScreen
        title={t(isNew ? 'routines.new' : 'routines.edit')}
        footer={
          <>
            {errors.steps && <ErrorMessage message={t(`routines.errors.${errors.steps}`)} />}
            {draft.steps.length > 0 && <DraftTotal draft={draft} />}
            <Button label={t('common.save')} onPress={submitForm} />
          </>
        }
      >
        <TextField
          ref={nameInputRef}
          label={t('routines.name')}
          value={draft.name}
          error={
            errors.name && t(`routines.errors.${errors.name}`, { max: MAX_ROUTINE_NAME_LENGTH })
          }
          onChangeText={(name) => setDraft({ ...draft, name })}
        />
        <DraftStepsSection
          steps={draft.steps}
          onUpdate={(updateSteps) =>
            setDraft((current) => ({ ...current, steps: updateSteps(current.steps) }))
          }
        />
        <TimersSection draft={draft} onChange={setDraft} />
        {!isNew && <DeleteRoutineButton onDelete={deleteStoredRoutine} />}
      </StackScreen>
      <UnsavedChangesGuard
        hasUnsavedChanges={status !== 'deleted' && hasDraftChanged(draft, initialDraft)}
        isFinished={status === 'saved'}
      />
    </GestureHandlerRootView>
  );
}
