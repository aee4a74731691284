import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMove } from '@/data/moves/catalog';
import type { PlayerStep } from '@/domain/records/playerState';
import { SPACING } from '@/theme/metrics';

import { MoveGrid } from '../moves/MoveGrid';
import { MoveTile, TILE_MARGIN } from '../moves/MoveTile';
import { NumberBadge } from '../moves/NumberBadge';
import { useMoveColumnCount } from '../moves/useMoveColumnCount';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function StepTile({ step, index }: { step: PlayerStep; index: number }): ReactElement | null {
  const { t } = useTranslation();
  const { moveId, version, sec } = step;
  const move = findMove(moveId);
  if (!move) return null;

  return (
    <MoveTile
      move={move}
      version={version}
      badge={<NumberBadge value={index + 1} />}
      onPress={() => router.navigate({ pathname: '/moves/[id]', params: { id: moveId, version } })}
    >
      <Text variant="caption" color="secondaryText">
        {t('programs.seconds', { seconds: sec })}
      </Text>
      {version === 'easier' && (
        <Text variant="captionStrong" color="accent">
          {t('catalog.easierVersion')}
        </Text>
      )}
    </MoveTile>
  );
}

/** The steps of a session or routine in order. Each opens its move's page. */
export function PracticeMoves({ steps }: { steps: readonly PlayerStep[] }): ReactElement {
  const { t } = useTranslation();
  const columnCount = useMoveColumnCount();
  return (
    <Section title={t('programs.overview.moves')}>
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {t('programs.overview.movesHint')}
      </Text>
      <View style={styles.grid}>
        <MoveGrid
          columnCount={columnCount}
          items={steps}
          renderItem={(step, index) => <StepTile step={step} index={index} />}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.sm },
  grid: { margin: -TILE_MARGIN },
});
