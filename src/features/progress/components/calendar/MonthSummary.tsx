import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { roundToMinutes } from '@/domain/practice/duration';
import { SPACING } from '@/theme/metrics';

const ICON_SIZE = 20;

type MonthSummaryProps = { dayCount: number; durationSec: number };

export function MonthSummary({ dayCount, durationSec }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (dayCount === 0) {
    return (
      <Text color="secondaryText" align="center">
        {t('progress.calendar.emptyMonth')}
      </Text>
    );
  }

  return (
    <View accessible style={styles.totals}>
      <View style={styles.total}>
        <Icon icon={Circle} color="accent" size={ICON_SIZE} filled />
        <Text variant="captionStrong" style={styles.label}>
          {t('seasons.daysPracticed', { count: dayCount })}
        </Text>
      </View>
      <View style={styles.total}>
        <Icon icon={Clock} color="accent" size={ICON_SIZE} />
        <Text variant="captionStrong" style={styles.label}>
          {t('common.minuteCount', { count: roundToMinutes(durationSec) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
