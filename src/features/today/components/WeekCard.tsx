import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SeasonArtwork } from '@/components/seasons/SeasonArtwork';
import { describeSeasonProgress } from '@/components/seasons/describeSeasonProgress';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/state/hooks';
import { selectActiveSeason } from '@/state/practicePlan';
import { selectActiveEnrollment } from '@/state/seasonEnrollments';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { WeekStrip } from './WeekStrip';

/** The active season, or an invitation to choose one, above the week. */
export function WeekCard({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const enrollment = useAppSelector(selectActiveEnrollment);
  const season = useAppSelector(selectActiveSeason);

  const seasonText =
    season && enrollment
      ? {
          title: t('today.seasonTitle', { season: t(season.nameKey) }),
          detail: describeSeasonProgress(enrollment, today, t),
        }
      : { title: t('seasons.choose'), detail: t('today.seasonInvitation') };

  return (
    <Card style={styles.card}>
      <ListItem
        {...seasonText}
        leading={!isCompact && <SeasonArtwork seasonId={season?.id ?? 'renewal'} size={48} />}
        onPress={() => router.navigate('/seasons')}
      />
      <WeekStrip today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: 0, paddingTop: SPACING.xs },
});
