import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TeacherStill } from '@/components/teacher/TeacherStill';
import { isLeadIn } from '@/domain/player/timeline';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';

import { FittedText } from './FittedText';
import { Stage } from './Stage';
import { TeacherFrame } from './TeacherFrame';
import { useCurrentStep, usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';
import { listSafetyInstructions } from '../model/phaseScript';

/** The height of each safety instruction relative to the teacher's. */
const SAFETY_LINE_FLEX = 0.25;

/** Previews the next move. The lead-in adds how to set up safely, which a small stage shows alone. */
export function RestStage(): ReactElement {
  const { t } = useTranslation();
  const { isMinimal, stageFontSize } = usePlayerLayout();
  const { teacherView } = useAppSelector(selectProfile);
  const { move, version } = useCurrentStep();
  const mirrored = usePlayerSelector(({ run }) => run.mirrored);
  const steps = usePlayerSelector(({ run }) => run.steps);
  const showsSafety = usePlayerSelector(({ run }) => isLeadIn(run));
  const showsTeacher = !showsSafety || !isMinimal;
  const safetyLines = listSafetyInstructions(steps, t);
  const safetyText = safetyLines.join('\n');
  const flexGrow = showsTeacher ? safetyLines.length * SAFETY_LINE_FLEX : 1;

  return (
    <Stage>
      {showsTeacher && (
        <TeacherFrame move={move}>
          <TeacherStill move={move} version={version} view={teacherView} mirrored={mirrored} />
        </TeacherFrame>
      )}
      {showsSafety && (
        <FittedText
          variant="bodyStrong"
          align="center"
          text={safetyText}
          maxFontSize={stageFontSize}
          boxStyle={[styles.safety, { flexGrow }]}
        />
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  safety: { flexBasis: 0, marginHorizontal: SPACING.xs },
});
