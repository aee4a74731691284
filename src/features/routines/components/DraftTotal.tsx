import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { findMove } from '@/data/moves/catalog';
import { getTotalSec } from '@/domain/practice/duration';
import type { RoutineDraft } from '@/domain/routines/routineDraft';
import { formatMinutesAndSeconds, joinPhrases } from '@/localization/formatters';

/** Counts only the moves that will be played. */
export function DraftTotal({ draft }: { draft: RoutineDraft }): ReactElement {
  const { t } = useTranslation();
  const steps = draft.steps
    .filter((step) => findMove(step.moveId))
    .map(() => ({ sec: draft.workSec }));
  const duration = formatMinutesAndSeconds(getTotalSec({ steps, restSec: draft.restSec }));
  return (
    <Text variant="captionStrong" align="center">
      {joinPhrases(
        t('common.moveCount', { count: steps.length }),
        t('routines.total', { duration }),
      )}
    </Text>
  );
}
