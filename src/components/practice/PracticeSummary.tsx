import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PracticePlan } from '@/domain/practice/practicePlan';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { PracticeCover } from './PracticeCover';
import { describeEquipment, describeLength } from './describePractice';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const COVER_SIZE = { width: 112, height: 140 };
const WIDE_COVER_SIZE = { width: 240, height: 200 };

type PracticeSummaryProps = { plan: PracticePlan; description?: string };

/** The length of a session or routine, and what to have at hand. */
export function PracticeSummary({ plan, description }: PracticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isWide } = useTheme();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.text}>
        {description !== undefined && <Text>{description}</Text>}
        <Text variant="bodyStrong" color="accent">
          {describeLength(plan, t)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {describeEquipment(plan.steps, t).join('\n')}
        </Text>
      </View>
      {!isCompact && <PracticeCover plan={plan} {...(isWide ? WIDE_COVER_SIZE : COVER_SIZE)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: SPACING.sm },
});
