import { type ReactElement, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { doubleTapGuard } from './doubleTapGuard';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, the minimum target size and pressed feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const controlId = useId();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onTouchStart={doubleTapGuard.recordTouch}
      onPress={(event) => {
        if (doubleTapGuard.acceptPress(controlId)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
