import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { isLeadIn } from '@/domain/player/timeline';
import { SPACING } from '@/theme/metrics';

import { Countdown } from './Countdown';
import { FittedText } from './FittedText';
import { useCurrentStep, usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

/** The name of the current or next move beside the countdown. Remount it for each phase. */
export function PhaseSummary(): ReactElement {
  const { t } = useTranslation();
  const { ringSize, restRingSize, nameFontSize, labelVariant } = usePlayerLayout();
  const isRest = usePlayerSelector(({ run }) => run.phase === 'rest');
  const isFirstMove = usePlayerSelector(({ run }) => isLeadIn(run));
  const name = t(useCurrentStep().move.nameKey);
  const height = isRest ? restRingSize : ringSize;

  useAnnouncement(isRest && !isFirstMove ? t('player.coach.nextMove', { name }) : name);

  return (
    <View style={[styles.row, { height }]}>
      <View style={styles.fill}>
        {isRest && (
          <Text variant={labelVariant} color="secondaryText">
            {t(isFirstMove ? 'player.firstMove' : 'player.upNext')}
          </Text>
        )}
        <FittedText
          role="heading"
          aria-level={2}
          variant="heading"
          color="accent"
          text={name}
          maxFontSize={nameFontSize}
          boxStyle={styles.fill}
        />
      </View>
      <Countdown size={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
