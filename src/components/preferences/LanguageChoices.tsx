import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '@/domain/localization/language';
import { LANGUAGE_NAMES } from '@/localization/languageNames';
import { useServices } from '@/services/useServices';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { RadioCard } from './RadioCard';
import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';

/** Lists the device's language first. A selection takes effect immediately. */
export function LanguageChoices(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const { locale } = useAppSelector(selectProfile);
  const languages = [...new Set([device.getRegionalSettings().language, ...LANGUAGES])];

  return (
    <View role="radiogroup" aria-label={t('preferences.language')} style={styles.grid}>
      {languages.map((language) => (
        <RadioCard
          key={language}
          accessibilityLanguage={language}
          checked={language === locale}
          onPress={() => dispatch(updateProfile({ locale: language }))}
          style={[styles.cell, isCompact && styles.compactCell]}
        >
          <Text variant="bodyStrong">{LANGUAGE_NAMES[language]}</Text>
          <SelectionMark type="radio" checked={language === locale} />
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  compactCell: { flexBasis: '100%' },
});
