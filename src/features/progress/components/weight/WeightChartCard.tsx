import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import {
  filterByPeriod,
  getDefaultPeriod,
  WEIGHT_PERIODS,
  type WeightPeriod,
} from '@/domain/body/weightSeries';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';

import { WeightChart } from './WeightChart';

export function WeightChartCard({ entries }: { entries: readonly WeightEntry[] }): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [selectedPeriod, setSelectedPeriod] = useState<WeightPeriod>();
  const period = selectedPeriod ?? getDefaultPeriod(entries, today);

  return (
    <Card>
      <Heading>{t('progress.weight.chart.title')}</Heading>
      <SegmentedButtons
        label={t('progress.weight.chart.periodPicker')}
        options={WEIGHT_PERIODS.map((value) => ({
          value,
          label: t(`progress.weight.chart.periods.${value}`),
        }))}
        value={period}
        onChange={setSelectedPeriod}
      />
      <WeightChart entries={filterByPeriod(entries, period, today)} />
    </Card>
  );
}
