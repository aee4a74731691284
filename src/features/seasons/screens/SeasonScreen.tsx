import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { navigateToToday } from '@/components/navigation/navigate';
import { SeasonArtwork } from '@/components/seasons/SeasonArtwork';
import { describeSeasonProgress } from '@/components/seasons/describeSeasonProgress';
import { Heading } from '@/components/ui/Heading';
import { Section } from '@/components/ui/Section';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { Text } from '@/components/ui/Text';
import { findSeason } from '@/data/seasons';
import { COMFORT_LEVELS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { joinSeason, leaveSeason, selectActiveEnrollment } from '@/state/seasonEnrollments';
import { selectToday } from '@/state/today';
import type { AppThunk } from '@/state/types';

import { JoinButton } from '../components/JoinButton';
import { SeasonActionButton } from '../components/SeasonActionButton';
import { WeekPatternList } from '../components/WeekPatternList';
import { describeWeekPattern } from '../model/describeWeekPattern';

export function SeasonScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectProfile);
  const enrollment = useAppSelector(selectActiveEnrollment);
  const [comfort, setComfort] = useState(profile.comfort);

  const season = findSeason(id);
  if (!season) return <NotFoundScreen />;

  const isActive = enrollment?.seasonId === season.id;
  const isCurrentPlan = isActive && comfort === profile.comfort;
  const weekPattern = season.weekPattern[comfort];

  function applyAndShowToday(enrollmentChange: AppThunk): void {
    dispatch(enrollmentChange);
    navigateToToday();
  }

  return (
    <StackScreen
      title={t(season.nameKey)}
      footer={isCurrentPlan ? undefined : <JoinButton season={season} comfort={comfort} />}
    >
      <SeasonArtwork seasonId={season.id} />
      {isActive && (
        <Text variant="bodyStrong" color="accent">
          {describeSeasonProgress(enrollment, today, t)}
        </Text>
      )}
      <Heading>{t(`seasons.catalog.${season.id}.summary`)}</Heading>
      <Text color="secondaryText">{t(`seasons.catalog.${season.id}.description`)}</Text>
      <Section title={t('seasons.weekTitle')}>
        <SegmentedButtons
          label={t('seasons.comfortLabel')}
          options={COMFORT_LEVELS.map((value) => ({ value, label: t(`seasons.comfort.${value}`) }))}
          value={comfort}
          onChange={setComfort}
        />
        <Text variant="captionStrong" color="accent">
          {describeWeekPattern(weekPattern, t)}
        </Text>
        <WeekPatternList weekPattern={weekPattern} />
      </Section>
      {isActive && (
        <>
          <SeasonActionButton
            action="restart"
            variant="secondary"
            onConfirm={() => applyAndShowToday(joinSeason(season.id))}
          />
          <SeasonActionButton
            action="leave"
            variant="plain"
            onConfirm={() => applyAndShowToday(leaveSeason())}
          />
        </>
      )}
    </StackScreen>
  );
}
