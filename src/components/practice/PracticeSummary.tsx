import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Equipment } from '@/data/moves/move';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import { SPACING } from '@/theme/metrics';

import { describeLength, listEquipment } from './describePractice';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICON_BY_EQUIPMENT: Record<Equipment, LucideIcon> = {
  chair: Armchair,
  wall: BrickWall,
  counter: Hand,
};

function SummaryLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="accent" />
      <Text variant="bodyStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

type PracticeSummaryProps = { plan: PracticePlan; description?: string };

/** The length of a session or routine, and what to have at hand. */
export function PracticeSummary({ plan, description }: PracticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const equipment = listEquipment(plan.steps);
  return (
    <Card variant="hero">
      {description !== undefined && <Text>{description}</Text>}
      <SummaryLine icon={Clock} text={describeLength(plan, t)} />
      {equipment.map((item) => (
        <SummaryLine
          key={item}
          icon={ICON_BY_EQUIPMENT[item]}
          text={t(`catalog.equipment.${item}`)}
        />
      ))}
      {equipment.length === 0 && (
        <SummaryLine icon={PersonStanding} text={t('catalog.equipment.none')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
