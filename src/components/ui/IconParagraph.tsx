import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Heading } from './Heading';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

type IconParagraphProps = { icon: LucideIcon; title: string; body: string };

/** A row of a `ListCard` that holds reading text. */
export function IconParagraph({ icon, title, body }: IconParagraphProps): ReactElement {
  const { isCompact } = useTheme();

  return (
    <View style={styles.row}>
      {!isCompact && <IconBadge icon={icon} />}
      <View style={styles.text}>
        <Heading>{title}</Heading>
        <Text color="secondaryText">{body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
