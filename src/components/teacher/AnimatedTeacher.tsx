import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Move } from '@/data/moves/move';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import type { TeacherView } from '@/domain/records/profile';
import { drawFrame } from '@/figure/drawFrame';
import { SLOTS } from '@/figure/drawing/slots';
import { createAnimatedScene } from '@/figure/scene';
import { getViewBox } from '@/figure/stage/stage';
import { getPaintAttributes, TEACHER_PALETTES } from '@/theme/teacherColors';
import { useTheme } from '@/theme/useTheme';

import { ShapeLayer } from './ShapeLayer';
import { SlotPath } from './SlotPath';
import { TeacherContainer } from './TeacherContainer';

type AnimatedTeacherProps = {
  move: Move;
  version: MoveVersion;
  view: TeacherView;
  mirrored: boolean;
  /** Created from `move.timing`. */
  schedule: MoveSchedule;
  /** Seconds since the start of `schedule`. */
  elapsedSec: SharedValue<number> | DerivedValue<number>;
};

/** Draws on the UI thread, with no React render per frame. Fills its parent, which must have a size. */
export function AnimatedTeacher({
  move,
  version,
  view,
  mirrored,
  schedule,
  elapsedSec,
}: AnimatedTeacherProps): ReactElement {
  const palette = TEACHER_PALETTES[useTheme().colorScheme];
  const { motion, stage } = createAnimatedScene(
    move.versions[version].choreography,
    move.timing,
    view,
  );
  const { camera } = stage;
  const isCloseUp = move.versions[version].choreography.framing !== 'wholeBody';
  const frame = useDerivedValue(() => drawFrame(motion, camera, schedule, elapsedSec.get()));

  return (
    <TeacherContainer
      mirrored={mirrored}
      backdropColor={isCloseUp ? palette.closeUpBackdrop : undefined}
      testID="animated-teacher"
    >
      <ShapeLayer stage={stage} shapes={stage.background} />
      <Svg width="100%" height="100%" viewBox={getViewBox(stage)} style={StyleSheet.absoluteFill}>
        {SLOTS.map(({ name, paint }, index) => (
          <SlotPath
            key={index}
            frame={frame}
            name={name}
            attributes={getPaintAttributes(paint, palette)}
          />
        ))}
      </Svg>
      <ShapeLayer stage={stage} shapes={stage.foreground} />
    </TeacherContainer>
  );
}
