import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';

const MAX_TITLE_SCALE = 1.3;

export type TopBarProps = {
  title: string;
  titleVariant: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function TopBar({
  title,
  titleVariant,
  subtitle,
  leading,
  actions,
}: TopBarProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.titles}>
        <Heading
          level={1}
          variant={isCompact ? 'subheading' : titleVariant}
          maxScale={MAX_TITLE_SCALE}
        >
          {title}
        </Heading>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" maxScale={isCompact ? 1 : MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
