import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import Ruler from 'lucide-react-native/icons/ruler';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { HeightSheet } from '@/components/forms/HeightSheet';
import { LeadingIcon } from '@/components/ui/LeadingIcon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { BMI_FRACTION_DIGITS, calculateBmi } from '@/domain/body/bmi';
import type { WeightTrend } from '@/domain/body/weightTrend';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

const ICON_BY_TREND: Record<WeightTrend, LucideIcon> = {
  steady: MoveRight,
  up: TrendingUp,
  down: TrendingDown,
};

type WeightStatsProps = { weightKg: number; trend: WeightTrend | null };

export function WeightStats({ weightKg, trend }: WeightStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFixedNumber } = useFormatters();
  const { formatHeight } = useMeasureFormatters();
  const { heightCm } = useAppSelector(selectProfile);
  const [isEditingHeight, setIsEditingHeight] = useState(false);

  function describeBmi(): Pick<ListItemProps, 'title' | 'detail'> {
    if (heightCm === null) return { title: t('progress.weight.addHeight') };
    const bmi = formatFixedNumber(calculateBmi(weightKg, heightCm), BMI_FRACTION_DIGITS);
    return {
      title: t('progress.weight.bmi', { bmi }),
      detail: t('progress.weight.heightDetail', { height: formatHeight(heightCm) }),
    };
  }

  return (
    <>
      <ListCard>
        <ListItem
          {...describeBmi()}
          leading={<LeadingIcon icon={Ruler} />}
          onPress={() => setIsEditingHeight(true)}
        />
        {trend && (
          <ListItem
            title={t(`progress.weight.trend.${trend}`)}
            detail={t('progress.weight.trend.detail')}
            leading={<LeadingIcon icon={ICON_BY_TREND[trend]} />}
          />
        )}
      </ListCard>
      {isEditingHeight && <HeightSheet onClose={() => setIsEditingHeight(false)} />}
    </>
  );
}
