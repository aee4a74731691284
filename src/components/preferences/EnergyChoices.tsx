import Feather from 'lucide-react-native/icons/feather';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENERGY_LEVELS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';

import { IllustratedChoice } from './IllustratedChoice';
import { IconBadge } from '../ui/IconBadge';

const ICON_BY_ENERGY = { gentle: Feather, moderate: Sun };

export function EnergyChoices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  return (
    <View role="radiogroup" aria-label={t('preferences.energy.question')} style={styles.group}>
      {ENERGY_LEVELS.map((energy) => (
        <IllustratedChoice
          key={energy}
          illustration={<IconBadge icon={ICON_BY_ENERGY[energy]} size={72} />}
          title={t(`preferences.energy.${energy}.name`)}
          description={t(`preferences.energy.${energy}.description`)}
          checked={energy === profile.energy}
          onPress={() => dispatch(updateProfile({ energy }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
