import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { Icon } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';

type SwitchItemProps = Pick<ListItemProps, 'title' | 'detail' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, and a check mark shows its state without relying on color. */
export function SwitchItem({ value, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  const styles = useStyles();
  return (
    <ListItem
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon icon={Check} color="accent" size={16} />}
          </View>
        </View>
      }
      {...itemProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    justifyContent: 'center',
    width: 54,
    height: 32,
    paddingHorizontal: 4,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onAccent },
}));
