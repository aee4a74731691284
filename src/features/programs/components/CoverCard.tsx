import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoveThumbnail } from '@/components/moves/MoveThumbnail';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MoveId } from '@/data/moves/moveIds';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const COVER_WIDTH = 108;
const COVER_HEIGHT = 132;

type CoverCardProps = {
  coverMoveId: MoveId;
  title: string;
  description: string;
  detail: string;
  onPress: () => void;
};

/** The illustrated card of a program or a session. */
export function CoverCard({
  coverMoveId,
  title,
  description,
  detail,
  onPress,
}: CoverCardProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, !isCompact && styles.row]}>
      <MoveThumbnail
        moveId={coverMoveId}
        width={isCompact ? '100%' : COVER_WIDTH}
        height={COVER_HEIGHT}
      />
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
        <Text variant="captionStrong" color="accent">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: SPACING.xs },
});
