import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { createDraft } from '@/domain/routines/routineDraft';
import { useAppSelector } from '@/state/hooks';
import { selectRoutineById } from '@/state/routines';

import { RoutineEditor } from '../components/RoutineEditor';

export function EditRoutineScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedRoutine = useAppSelector((state) => selectRoutineById(state, id));
  // The initial value keeps the editor mounted after a delete, until it has navigated away.
  const [routine] = useState(storedRoutine);
  if (!routine) return <NotFoundScreen />;
  return <RoutineEditor routineId={routine.id} initialDraft={createDraft(routine)} />;
}
