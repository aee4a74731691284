import { type ReactElement, type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useInputTextStyle } from './useInputTextStyle';

export type TextInputProps = NativeTextInputProps & {
  invalid?: boolean;
  ref?: Ref<NativeTextInput>;
};

/** The outlined input inside `TextField` and `SearchField`. */
export function TextInput({
  invalid,
  onBlur,
  onFocus,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const textStyle = useInputTextStyle();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <NativeTextInput
      allowFontScaling={false}
      aria-invalid={invalid}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      // Without a return key type, an iOS number pad has no key that closes it.
      returnKeyType={inputProps.multiline ? undefined : 'done'}
      // iOS scrolls a multiline input clear of the keyboard only if the input itself cannot scroll.
      scrollEnabled={!inputProps.multiline}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        textStyle,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, verticalAlign: 'top' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.destructive, outlineColor: colors.destructive },
}));
