import { useTranslation } from 'react-i18next';

import { findSession } from '@/data/sessions/sessions';
import type { PracticeSource } from '@/domain/records/practiceLog';
import { useAppSelector } from '@/state/hooks';
import { selectRoutines } from '@/state/routines';

type NamedPracticeSource = PracticeSource & { sourceName?: string };

/** Returns a function that names a session or routine, even one that no longer exists. */
export function usePracticeName(): (source: NamedPracticeSource) => string {
  const { t } = useTranslation();
  const routines = useAppSelector(selectRoutines);

  function findCurrentName({ sourceType, sourceId }: PracticeSource): string | undefined {
    if (sourceType === 'routine') return routines.find(({ id }) => id === sourceId)?.name;
    const session = findSession(sourceId);
    return session && t(session.nameKey);
  }

  return (source) =>
    findCurrentName(source) ??
    source.sourceName ??
    t(`progress.genericPracticeName.${source.sourceType}`);
}
