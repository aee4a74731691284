import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { MOVE_VERSIONS, type SidePattern, SIDES } from '@/domain/movement/moveTiming';
import { TEACHER_VIEWS } from '@/domain/records/profile';
import { SPACING } from '@/theme/metrics';

import { LESSON_PACES, type LessonOptions } from '../../model/lessonOptions';

type LessonOptionButtonsProps = {
  pattern: SidePattern;
  options: LessonOptions;
  onChange: (options: LessonOptions) => void;
};

export function LessonOptionButtons({
  pattern,
  options,
  onChange,
}: LessonOptionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sideKeyPrefix = pattern === 'alternating' ? 'programs.move.firstSide' : 'player.side';
  return (
    <View style={styles.options}>
      <SegmentedButtons
        label={t('catalog.view.label')}
        options={TEACHER_VIEWS.map((value) => ({ value, label: t(`catalog.view.${value}`) }))}
        value={options.view}
        onChange={(view) => onChange({ ...options, view })}
      />
      <SegmentedButtons
        label={t('catalog.version.label')}
        options={MOVE_VERSIONS.map((value) => ({ value, label: t(`catalog.version.${value}`) }))}
        value={options.version}
        onChange={(version) => onChange({ ...options, version })}
      />
      <SegmentedButtons
        label={t('catalog.pace.label')}
        options={LESSON_PACES.map((value) => ({ value, label: t(`catalog.pace.${value}`) }))}
        value={options.pace}
        onChange={(pace) => onChange({ ...options, pace })}
      />
      {pattern !== 'symmetric' && (
        <SegmentedButtons
          label={t('programs.move.sideLabel')}
          options={SIDES.map((value) => ({ value, label: t(`${sideKeyPrefix}.${value}`) }))}
          value={options.side}
          onChange={(side) => onChange({ ...options, side })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
