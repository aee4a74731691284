import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { describeSeasonProgress } from '@/components/seasons/describeSeasonProgress';
import { CardGrid } from '@/components/ui/CardGrid';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SEASONS } from '@/data/seasons';
import { useAppSelector } from '@/state/hooks';
import { selectActiveSeason } from '@/state/practicePlan';
import { selectProfile } from '@/state/profile';
import { selectActiveEnrollment } from '@/state/seasonEnrollments';
import { selectToday } from '@/state/today';

import { SeasonCard } from '../components/SeasonCard';
import { describeWeekPattern } from '../model/describeWeekPattern';

export function SeasonsScreen(): ReactElement {
  const { t } = useTranslation();
  const { comfort } = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  const enrollment = useAppSelector(selectActiveEnrollment);
  const activeSeason = useAppSelector(selectActiveSeason);

  return (
    <StackScreen title={t('seasons.title')}>
      <Text color="secondaryText">{t('seasons.intro')}</Text>
      {activeSeason && enrollment && (
        <Section title={t('seasons.current')}>
          <SeasonCard season={activeSeason} detail={describeSeasonProgress(enrollment, today, t)} />
        </Section>
      )}
      <Section title={t(activeSeason ? 'seasons.others' : 'seasons.choose')}>
        <CardGrid>
          {SEASONS.filter((season) => season !== activeSeason).map((season) => (
            <SeasonCard
              key={season.id}
              season={season}
              detail={describeWeekPattern(season.weekPattern[comfort], t)}
            />
          ))}
        </CardGrid>
      </Section>
    </StackScreen>
  );
}
