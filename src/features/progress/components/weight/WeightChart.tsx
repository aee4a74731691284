import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { downsampleEntries, MIN_CHART_ENTRY_COUNT } from '@/domain/body/weightSeries';
import { convertFromKg } from '@/domain/body/weightUnits';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { countCalendarDays } from '@/domain/time/localDate';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

const MAX_POINT_COUNT = 64;

export function WeightChart({ entries }: { entries: readonly WeightEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { formatWeight } = useMeasureFormatters();
  const { units } = useAppSelector(selectProfile);
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);

  if (!firstEntry || !lastEntry || entries.length < MIN_CHART_ENTRY_COUNT) {
    return <EmptyMessage icon={ChartLine} message={t('progress.weight.chart.empty')} />;
  }

  return (
    <LineChart
      points={downsampleEntries(entries, MAX_POINT_COUNT).map(({ date, weightKg }) => ({
        x: countCalendarDays(firstEntry.date, date),
        y: convertFromKg(weightKg, units),
      }))}
      startLabel={formatDate(firstEntry.date, 'medium')}
      endLabel={formatDate(lastEntry.date, 'medium')}
      description={t('progress.weight.chart.description', {
        firstWeight: formatWeight(firstEntry.weightKg),
        firstDate: formatDate(firstEntry.date, 'long'),
        lastWeight: formatWeight(lastEntry.weightKg),
        lastDate: formatDate(lastEntry.date, 'long'),
      })}
      formatTick={(tick) => t(`measures.weight.${units}`, { value: formatNumber(tick) })}
    />
  );
}
