import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedTeacher } from '@/components/teacher/AnimatedTeacher';
import { Card } from '@/components/ui/Card';
import type { Move } from '@/data/moves/move';
import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import { SPACING } from '@/theme/metrics';

import { PlaybackButtons } from './PlaybackButtons';
import { PoseCaption } from './PoseCaption';
import { useLoopPlayback } from '../../hooks/useLoopPlayback';
import { type LessonOptions, SPEED_BY_PACE } from '../../model/lessonOptions';

/** Fractions of the window height. */
const PORTRAIT_STAGE_RATIO = 0.4;
const LANDSCAPE_STAGE_RATIO = 0.62;

type MoveDemonstrationProps = { move: Move; options: LessonOptions };

export function MoveDemonstration({ move, options }: MoveDemonstrationProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { view, pace, side, version } = options;
  const loop = createLoopSchedule(move.timing, side);
  const playback = useLoopPlayback(loop, SPEED_BY_PACE[pace], move.stillPoseIndex);

  const isLandscape = width > height;
  const stageHeight = Math.min(
    height * (isLandscape ? LANDSCAPE_STAGE_RATIO : PORTRAIT_STAGE_RATIO),
    width,
  );

  return (
    <Card variant="hero" style={[styles.card, isLandscape && styles.row]}>
      <View
        accessible
        role="img"
        aria-label={t('player.teacherDescription', { name: t(move.nameKey) })}
        style={[{ height: stageHeight }, isLandscape && styles.column]}
      >
        <AnimatedTeacher
          move={move}
          version={version}
          view={view}
          mirrored={false}
          schedule={loop}
          elapsedSec={playback.elapsedSec}
        />
      </View>
      <View style={[styles.controls, isLandscape && styles.column]}>
        <PoseCaption
          move={move}
          version={version}
          loop={loop}
          elapsedSec={playback.captionSec}
          isPaused={!playback.isPlaying}
        />
        <PlaybackButtons playback={playback} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  controls: { gap: SPACING.sm },
});
