import { type ReactElement, useMemo } from 'react';

import { AnimatedTeacher } from '@/components/teacher/AnimatedTeacher';
import { TeacherStill } from '@/components/teacher/TeacherStill';
import { getMovePhase } from '@/domain/movement/movePhase';
import { createMoveSchedule } from '@/domain/movement/moveSchedule';
import { getDisplayedSide } from '@/domain/movement/moveTiming';
import { getPhaseElapsedSec } from '@/domain/player/timeline';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { useTheme } from '@/theme/useTheme';

import { Stage } from './Stage';
import { StageLabels } from './StageLabels';
import { TeacherFrame } from './TeacherFrame';
import { usePhaseClock } from '../hooks/usePhaseClock';
import { useCurrentStep, usePlayerSelector } from '../hooks/usePlayer';

/** Remount it for each phase. */
export function MoveStage(): ReactElement {
  const { reduceMotion } = useTheme();
  const { pace, teacherView } = useAppSelector(selectProfile);
  const { move, sec, version } = useCurrentStep();
  const mirrored = usePlayerSelector(({ run }) => run.mirrored);
  const elapsedSec = usePhaseClock();
  // A new identity would send the schedule to the UI thread again.
  const schedule = useMemo(() => createMoveSchedule(move.timing, sec, pace), [move, sec, pace]);
  const side = usePlayerSelector(
    (timeline) => getMovePhase(schedule, getPhaseElapsedSec(timeline)).side,
  );
  const teacherProps = { move, version, mirrored, view: teacherView };

  return (
    <Stage>
      <StageLabels
        side={side && getDisplayedSide(side, mirrored)}
        schedule={schedule}
        elapsedSec={elapsedSec}
      />
      <TeacherFrame move={move}>
        {reduceMotion ? (
          <TeacherStill {...teacherProps} side={side ?? 'left'} />
        ) : (
          <AnimatedTeacher {...teacherProps} schedule={schedule} elapsedSec={elapsedSec} />
        )}
      </TeacherFrame>
    </Stage>
  );
}
