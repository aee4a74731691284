import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Text } from '@/components/ui/Text';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { useFormatters } from '@/localization/useFormatters';

type LatestWeightCardProps = { entry: WeightEntry | undefined; onAdd: () => void };

export function LatestWeightCard({ entry, onAdd }: LatestWeightCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatWeight } = useMeasureFormatters();

  return (
    <Card variant={entry ? 'hero' : 'plain'}>
      {entry ? (
        <View accessible>
          <Text variant="captionStrong" color="accent">
            {t('progress.weight.latest')}
          </Text>
          <Text variant="display">{formatWeight(entry.weightKg)}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDate(entry.date, 'long')}
          </Text>
        </View>
      ) : (
        <EmptyMessage icon={ChartLine} message={t('progress.weight.empty')} />
      )}
      <Button label={t('progress.weight.add')} icon={Plus} onPress={onAdd} />
    </Card>
  );
}
