import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SelectProps } from './selectProps';

type SegmentedButtonsProps<Value> = SelectProps<Value> & { maxColumnCount?: number };

/** `label` is the group's accessible name. Options wrap to further rows when they do not fit. */
export function SegmentedButtons<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  maxColumnCount,
}: SegmentedButtonsProps<Value>): ReactElement {
  const styles = useStyles();
  // 99 rather than 100, so that a rounding error cannot wrap the last column.
  const columnStyle: ViewStyle = maxColumnCount
    ? { flexGrow: 0, minWidth: `${99 / maxColumnCount}%` }
    : {};
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, columnStyle, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
