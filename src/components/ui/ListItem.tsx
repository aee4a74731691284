import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListItemProps = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Decoration at the end of the pressable area. Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
};

export function ListItem({
  title,
  detail,
  leading,
  trailing,
  action,
  onPress,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const showsChevron = onPress !== undefined && trailing === undefined && action === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      {showsChevron ? <Icon icon={ChevronRight} color="secondaryText" /> : trailing}
    </>
  );

  return (
    <View style={styles.item}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
