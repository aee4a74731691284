import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TeacherStill } from '@/components/teacher/TeacherStill';
import { isLeadIn } from '@/domain/player/timeline';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { FittedText } from './FittedText';
import { Stage } from './Stage';
import { TeacherFrame } from './TeacherFrame';
import { useCurrentStep, usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

/** Previews the next move. The lead-in also says when to stop. */
export function RestStage(): ReactElement {
  const { t } = useTranslation();
  const { labelRowHeight, stageFontSize } = usePlayerLayout();
  const { teacherView } = useAppSelector(selectProfile);
  const { move, version } = useCurrentStep();
  const mirrored = usePlayerSelector(({ run }) => run.mirrored);
  const showsSafety = usePlayerSelector(({ run }) => isLeadIn(run));

  return (
    <Stage>
      {showsSafety && (
        <FittedText
          variant="bodyStrong"
          color="accent"
          align="center"
          text={t('player.safety.stop')}
          maxFontSize={stageFontSize}
          boxStyle={[styles.safety, { height: labelRowHeight }]}
        />
      )}
      <TeacherFrame move={move}>
        <TeacherStill move={move} version={version} view={teacherView} mirrored={mirrored} />
      </TeacherFrame>
    </Stage>
  );
}

const styles = StyleSheet.create({
  safety: { flexGrow: 0, flexShrink: 0 },
});
