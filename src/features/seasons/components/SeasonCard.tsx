import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonArtwork } from '@/components/seasons/SeasonArtwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Season } from '@/data/seasons';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const ARTWORK_SIZE = 96;

export function SeasonCard({ season, detail }: { season: Season; detail: string }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <Card
      onPress={() => router.navigate({ pathname: '/seasons/[id]', params: { id: season.id } })}
      style={[styles.card, !isCompact && styles.row]}
    >
      <SeasonArtwork seasonId={season.id} size={isCompact ? undefined : ARTWORK_SIZE} />
      <View style={styles.text}>
        <Text variant="subheading">{t(season.nameKey)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`seasons.catalog.${season.id}.summary`)}
        </Text>
        <Text variant="captionStrong" color="accent">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: 2 },
});
