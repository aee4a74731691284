import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ArticleSection } from '@/domain/guides/article';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const BULLET_SIZE = 8;
/** Half the line height of body text at a text scale of 1. */
const FIRST_LINE_CENTER = 13;

export function SectionText({ section }: { section: ArticleSection }): ReactElement {
  const styles = useStyles();
  const bulletOffset = FIRST_LINE_CENTER * useTheme().textScale - BULLET_SIZE / 2;

  return (
    <Section title={section.heading}>
      {section.paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {section.listItems && (
        <View role="list" style={styles.list}>
          {section.listItems.map((listItem) => (
            <View key={listItem} role="listitem" style={styles.listItem}>
              <View style={[styles.bullet, { marginTop: bulletOffset }]} />
              <Text style={styles.listText}>{listItem}</Text>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.md },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  listText: { flex: 1 },
}));
