import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonArtwork } from '@/components/seasons/SeasonArtwork';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import type { Season } from '@/data/seasons';
import { useTheme } from '@/theme/useTheme';

const ARTWORK_SIZE = 96;

export function SeasonCard({ season, detail }: { season: Season; detail: string }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <IllustratedCard
      illustration={
        <SeasonArtwork seasonId={season.id} size={isCompact ? undefined : ARTWORK_SIZE} />
      }
      title={t(season.nameKey)}
      description={t(`seasons.catalog.${season.id}.summary`)}
      detail={detail}
      onPress={() => router.navigate({ pathname: '/seasons/[id]', params: { id: season.id } })}
    />
  );
}
