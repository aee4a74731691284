import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSession } from '@/data/sessions/sessions';
import { createDraftFromSession, EMPTY_DRAFT } from '@/domain/routines/routineDraft';

import { RoutineEditor } from '../components/RoutineEditor';

/** Starts empty, or as a copy of the session in the `sessionId` parameter. */
export function CreateRoutineScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  const session = findSession(sessionId);
  const draft = session ? createDraftFromSession(t(session.nameKey), session) : EMPTY_DRAFT;
  return <RoutineEditor initialDraft={draft} />;
}
