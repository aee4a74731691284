import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMove } from '@/data/moves/catalog';
import type { MoveId } from '@/data/moves/moveIds';
import { type Comfort, COMFORT_LEVELS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { IllustratedChoice } from './IllustratedChoice';
import { TeacherStill } from '../teacher/TeacherStill';

const MOVE_ID_BY_COMFORT: Record<Comfort, MoveId> = {
  standing: 'part-horse-mane',
  chair: 'seated-cloud-hands',
  mobility: 'morning-reach',
};

export function ComfortChoices(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  return (
    <View role="radiogroup" aria-label={t('preferences.comfort.question')} style={styles.group}>
      {COMFORT_LEVELS.map((comfort) => (
        <IllustratedChoice
          key={comfort}
          illustration={
            <View style={isCompact ? styles.compactIllustration : styles.illustration}>
              <TeacherStill move={getMove(MOVE_ID_BY_COMFORT[comfort])} />
            </View>
          }
          title={t(`preferences.comfort.${comfort}.name`)}
          description={t(`preferences.comfort.${comfort}.description`)}
          checked={comfort === profile.comfort}
          onPress={() => dispatch(updateProfile({ comfort }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  illustration: { width: 104, height: 124 },
  compactIllustration: { width: 72, height: 80 },
});
