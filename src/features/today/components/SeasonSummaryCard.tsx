import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonArtwork } from '@/components/seasons/SeasonArtwork';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { findSeason } from '@/data/seasons';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { dismissSeasonSummary, selectEnrollmentToSummarize } from '@/state/seasonEnrollments';

export function SeasonSummaryCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enrollment = useAppSelector(selectEnrollmentToSummarize);
  const season = findSeason(enrollment?.seasonId);
  if (!enrollment || !season) return null;

  const count = enrollment.practicedDates.length;
  return (
    <Card>
      <SeasonArtwork seasonId={season.id} />
      <Heading>{t('today.summary.title', { season: t(season.nameKey) })}</Heading>
      <Text color="secondaryText">
        {count > 0 ? t('today.summary.practiced', { count }) : t('today.summary.invitation')}
      </Text>
      <ButtonRow>
        <Button
          label={t('seasons.choose')}
          variant="tinted"
          onPress={() => router.navigate('/seasons')}
        />
        <Button
          label={t('today.summary.dismiss')}
          variant="secondary"
          onPress={() => dispatch(dismissSeasonSummary())}
        />
      </ButtonRow>
    </Card>
  );
}
