import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Equal from 'lucide-react-native/icons/equal';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeightSheet } from '@/components/forms/HeightSheet';
import { useMeasureFormatters } from '@/components/forms/useMeasureFormatters';
import { Button } from '@/components/ui/Button';
import { BMI_FRACTION_DIGITS, calculateBmi } from '@/domain/body/bmi';
import type { WeightTrend } from '@/domain/body/weightTrend';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { StatCard, StatCardRow } from './StatCard';

const ICON_BY_TREND: Record<WeightTrend, LucideIcon> = {
  steady: Equal,
  up: ArrowUpRight,
  down: ArrowDownRight,
};

type WeightStatsProps = { weightKg: number; trend: WeightTrend | null };

export function WeightStats({ weightKg, trend }: WeightStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFixedNumber } = useFormatters();
  const { formatHeight } = useMeasureFormatters();
  const { heightCm } = useAppSelector(selectProfile);
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const hasHeight = heightCm !== null;

  return (
    <>
      {(hasHeight || trend) && (
        <StatCardRow>
          {hasHeight && (
            <StatCard
              label={t('progress.weight.bmi')}
              value={formatFixedNumber(calculateBmi(weightKg, heightCm), BMI_FRACTION_DIGITS)}
              detail={t('progress.weight.heightDetail', { height: formatHeight(heightCm) })}
              icon={ChevronRight}
              onPress={() => setIsEditingHeight(true)}
            />
          )}
          {trend && (
            <StatCard
              label={t('progress.weight.trend.title')}
              value={t(`progress.weight.trend.${trend}`)}
              detail={t('progress.weight.trend.detail')}
              icon={ICON_BY_TREND[trend]}
            />
          )}
        </StatCardRow>
      )}
      {!hasHeight && (
        <Button
          label={t('progress.weight.addHeight')}
          icon={Ruler}
          variant="secondary"
          onPress={() => setIsEditingHeight(true)}
        />
      )}
      {isEditingHeight && <HeightSheet onClose={() => setIsEditingHeight(false)} />}
    </>
  );
}
