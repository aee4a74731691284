import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Heading } from './Heading';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';

type IconParagraphProps = { icon: LucideIcon; title: string; body: string };

/** A row of a `ListCard` that holds reading text. */
export function IconParagraph({ icon, title, body }: IconParagraphProps): ReactElement {
  return (
    <View style={styles.row}>
      <LeadingIcon icon={icon} />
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
