import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { Icon } from './Icon';

export type SelectionMarkProps = { type: 'radio' | 'checkbox'; checked: boolean };

export function SelectionMark({ type, checked }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[type], checked && styles.checked]}>
      {checked && <Icon icon={Check} color="onAccent" size={18} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADIUS.full },
  checkbox: { borderRadius: 8 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
