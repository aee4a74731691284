import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { RadioCard } from './RadioCard';
import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';

type IllustratedChoiceProps = {
  illustration: ReactNode;
  title: string;
  description: string;
  checked: boolean;
  onPress: () => void;
};

/** In a compact layout the text moves below the illustration and takes the full width. */
export function IllustratedChoice({
  illustration,
  title,
  description,
  checked,
  onPress,
}: IllustratedChoiceProps): ReactElement {
  const { isCompact } = useTheme();
  const mark = <SelectionMark type="radio" checked={checked} />;

  return (
    <RadioCard
      checked={checked}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {illustration}
      {isCompact && mark}
      <View style={isCompact ? styles.compactText : styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      </View>
      {!isCompact && mark}
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, minHeight: 120 },
  compactCard: { flexWrap: 'wrap', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  compactText: { width: '100%' },
});
