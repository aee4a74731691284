import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getMovePhase } from '@/domain/movement/movePhase';
import type { Side } from '@/domain/movement/moveTiming';
import { getPhaseElapsedSec } from '@/domain/player/timeline';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { BreathDot, type BreathDotProps } from './BreathDot';
import { FittedText } from './FittedText';
import { usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

type StageLabelsProps = BreathDotProps & { side: Side | null };

/** The current side and breath, above the teacher. */
export function StageLabels({ side, schedule, elapsedSec }: StageLabelsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  const { labelVariant, labelRowHeight, stageFontSize, gap } = usePlayerLayout();
  const isPaused = usePlayerSelector(({ status }) => status === 'paused');
  const breath = usePlayerSelector(
    (timeline) => getMovePhase(schedule, getPhaseElapsedSec(timeline)).breath,
  );

  return (
    <View style={[styles.row, { height: labelRowHeight }]}>
      {side && (
        <FittedText
          variant="subheading"
          text={t(`player.side.${side}`)}
          maxFontSize={stageFontSize}
          boxStyle={styles.side}
        />
      )}
      <View style={[styles.breath, { paddingHorizontal: gap }]}>
        {!reduceMotion && !isPaused && <BreathDot schedule={schedule} elapsedSec={elapsedSec} />}
        <Text variant={labelVariant} color="accent">
          {t(isPaused ? 'player.paused' : `player.breath.${breath}`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  side: { flex: 1, alignSelf: 'stretch', marginHorizontal: SPACING.xs },
  breath: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
}));
