import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { PracticeItem } from '@/components/practice/PracticeItem';
import { CardGrid } from '@/components/ui/CardGrid';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { PROGRAMS } from '@/data/sessions/programs';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import { getFavoriteSource } from '@/domain/records/favorite';
import { getSourceKey } from '@/domain/records/practiceLog';
import { selectFavorites } from '@/state/favorites';
import { useAppSelector } from '@/state/hooks';
import { selectPracticePlan } from '@/state/practicePlan';
import type { RootState } from '@/state/types';

import { ProgramCard } from './ProgramCard';
import { type PanelProps, ScrollingPanel } from './ScrollingPanel';

/** Omits a restored favorite whose session or routine does not exist. */
function selectFavoritePlans(state: RootState): PracticePlan[] {
  return selectFavorites(state).flatMap(
    (favorite) => selectPracticePlan(state, getFavoriteSource(favorite)) ?? [],
  );
}

export function ProgramsPanel({ header }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const favoritePlans = useAppSelector(selectFavoritePlans, shallowEqual);
  const programCards = (
    <CardGrid>
      {PROGRAMS.map((program) => (
        <ProgramCard key={program.id} program={program} />
      ))}
    </CardGrid>
  );

  if (favoritePlans.length === 0) {
    return <ScrollingPanel header={header}>{programCards}</ScrollingPanel>;
  }
  return (
    <ScrollingPanel header={header}>
      <Section title={t('programs.favorites')}>
        <ListCard>
          {favoritePlans.map((plan) => (
            <PracticeItem key={getSourceKey(plan)} plan={plan} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('programs.allPrograms')}>{programCards}</Section>
    </ScrollingPanel>
  );
}
