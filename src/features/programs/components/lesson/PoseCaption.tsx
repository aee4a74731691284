import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getCueKey, type Move } from '@/data/moves/move';
import { findCurrentCue, getMovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import { getPoseNumber } from '@/domain/movement/poseStepping';
import { joinPhrases } from '@/localization/formatters';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Fits a cue of two lines and the status line, at a text scale of 1. */
const INITIAL_HEIGHT = 78;

type PoseCaptionProps = {
  move: Move;
  version: MoveVersion;
  loop: MoveSchedule;
  elapsedSec: number;
  isPaused: boolean;
};

export function PoseCaption({
  move,
  version,
  loop,
  elapsedSec,
  isPaused,
}: PoseCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  // The caption never shrinks, so the buttons below it do not move with each cue.
  const [minHeight, setMinHeight] = useState(INITIAL_HEIGHT * textScale);

  const { side, breath } = getMovePhase(loop, elapsedSec);
  const cue = findCurrentCue(loop, elapsedSec);
  const cueText = cue ? t(getCueKey(move, version, cue.cueIndex, cue.side)) : '';
  const statusText = joinPhrases(
    t('programs.move.poseNumber', {
      number: getPoseNumber(move.timing, loop, elapsedSec),
      total: move.timing.poses.length,
    }),
    side ? t(`player.side.${side}`) : '',
    t(`player.breath.${breath}`),
  );

  useEffect(() => {
    if (isPaused) AccessibilityInfo.announceForAccessibility(joinPhrases(cueText, statusText));
  }, [isPaused, cueText, statusText]);

  return (
    <View
      accessible
      onLayout={({ nativeEvent }) =>
        setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))
      }
      style={[styles.caption, { minHeight }]}
    >
      <Text testID="pose-cue" variant="subheading" align="center">
        {cueText}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center', gap: SPACING.xs },
});
