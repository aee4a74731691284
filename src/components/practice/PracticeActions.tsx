import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PracticePlan } from '@/domain/practice/practicePlan';
import { selectIsFavorite, toggleFavorite } from '@/state/favorites';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

import { startPractice } from './startPractice';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** The footer of a session or routine page: the favorite toggle and Start. */
export function PracticeActions({ plan }: { plan: PracticePlan }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, plan));
  return (
    <View style={styles.row}>
      <IconButton
        role="switch"
        aria-checked={isFavorite}
        icon={Heart}
        label={t('programs.favorite')}
        variant={isFavorite ? 'tinted' : 'outlined'}
        size={CONTROL_HEIGHT}
        filled={isFavorite}
        onPress={() => dispatch(toggleFavorite(plan))}
      />
      <Button
        icon={Play}
        label={t('common.start')}
        disabled={plan.steps.length === 0}
        onPress={() => startPractice(plan)}
        style={styles.startButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  startButton: { flex: 1 },
});
