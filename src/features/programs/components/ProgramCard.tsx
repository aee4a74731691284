import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Program } from '@/data/sessions/programs';
import { getMinuteRange } from '@/data/sessions/sessions';
import { joinPhrases } from '@/localization/formatters';

import { CoverCard } from './CoverCard';

export function ProgramCard({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  return (
    <CoverCard
      coverMoveId={program.coverMoveId}
      title={t(program.nameKey)}
      description={t(`catalog.programs.${program.id}.summary`)}
      detail={joinPhrases(
        t('programs.sessionCount', { count: program.sessionIds.length }),
        t('programs.minuteRange', getMinuteRange(program.sessionIds)),
      )}
      onPress={() => router.navigate(`/programs/${program.id}`)}
    />
  );
}
