import { useTranslation } from 'react-i18next';

import { convertToFeetAndInches, HEIGHT_FRACTION_DIGITS } from '@/domain/body/heightUnits';
import { convertFromKg, WEIGHT_FRACTION_DIGITS } from '@/domain/body/weightUnits';
import type { Goals } from '@/domain/records/goals';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

type MeasureFormatters = {
  formatWeight: (weightKg: number) => string;
  formatHeight: (heightCm: number) => string;
  formatGoal: (goal: keyof Goals, value: number) => string;
};

/** Formats values with their unit, in the profile's unit system and the current language. */
export function useMeasureFormatters(): MeasureFormatters {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { units } = useAppSelector(selectProfile);

  function formatWeight(weightKg: number): string {
    const value = formatNumber(convertFromKg(weightKg, units), WEIGHT_FRACTION_DIGITS);
    return t(`measures.weight.${units}`, { value });
  }

  function formatHeight(heightCm: number): string {
    if (units === 'metric') {
      return t('measures.height.metric', { value: formatNumber(heightCm, HEIGHT_FRACTION_DIGITS) });
    }
    const { feet, inches } = convertToFeetAndInches(heightCm);
    return t('measures.height.imperial', {
      feet,
      inches: formatNumber(inches, HEIGHT_FRACTION_DIGITS),
    });
  }

  function formatGoal(goal: keyof Goals, value: number): string {
    if (goal === 'steps') return t('measures.stepCount', { count: value });
    return t(goal === 'kcal' ? 'measures.kcal' : 'measures.grams', { value });
  }

  return { formatWeight, formatHeight, formatGoal };
}
