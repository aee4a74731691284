import { useTranslation } from 'react-i18next';

import { MOVE_IDS_BY_SESSION, type SessionId } from '@/data/sessions/sessionMoves';
import type { PracticeSource } from '@/domain/records/practiceLog';
import { useAppSelector } from '@/state/hooks';
import { selectRoutines } from '@/state/routines';

type NamedPracticeSource = PracticeSource & { sourceName?: string };

function isSessionId(id: string): id is SessionId {
  return Object.hasOwn(MOVE_IDS_BY_SESSION, id);
}

/** Returns a function that names a session or routine, even one that no longer exists. */
export function usePracticeName(): (source: NamedPracticeSource) => string {
  const { t } = useTranslation();
  const routines = useAppSelector(selectRoutines);

  function findCurrentName({ sourceType, sourceId }: PracticeSource): string | undefined {
    if (sourceType === 'routine') return routines.find(({ id }) => id === sourceId)?.name;
    return isSessionId(sourceId) ? t(`catalog.sessions.${sourceId}.name`) : undefined;
  }

  return (source) =>
    findCurrentName(source) ??
    source.sourceName ??
    t(`progress.genericPracticeName.${source.sourceType}`);
}
