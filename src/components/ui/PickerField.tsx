import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { LabeledField } from './LabeledField';
import type { SelectProps } from './selectProps';
import { useInputTextStyle } from './useInputTextStyle';

/** A wheel about 216 points high on iOS, and a drop-down on Android. */
export function PickerField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const textStyle = useInputTextStyle();
  // Android multiplies an item's size by the system's font scale, which `textStyle` includes.
  const androidItemStyle = {
    ...textStyle,
    fontSize: textStyle.fontSize / useWindowDimensions().fontScale,
    backgroundColor: colors.card,
  };

  // The index identifies the option, because the reported value can lose its type.
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <LabeledField label={label}>
      <View style={styles.outline}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_value, index) => selectOption(index)}
          dropdownIconColor={colors.text}
          itemStyle={textStyle}
          style={[styles.picker, textStyle]}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
              color={colors.text}
              style={androidItemStyle}
            />
          ))}
        </Picker>
      </View>
    </LabeledField>
  );
}

const useStyles = createStylesHook((colors) => ({
  outline: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  picker: { minHeight: CONTROL_HEIGHT, borderWidth: 0, backgroundColor: colors.card },
}));
