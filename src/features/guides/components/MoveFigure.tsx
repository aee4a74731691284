import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeacherStill } from '@/components/teacher/TeacherStill';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getMove } from '@/data/moves/catalog';
import type { MoveId } from '@/data/moves/moveIds';
import { SPACING } from '@/theme/metrics';

/** A still of a move that links to the move's page. */
export function MoveFigure({ moveId }: { moveId: MoveId }): ReactElement {
  const { t } = useTranslation();
  const move = getMove(moveId);
  return (
    <Card
      variant="hero"
      onPress={() => router.navigate({ pathname: '/moves/[id]', params: { id: moveId } })}
      style={styles.card}
    >
      <View aria-hidden style={styles.still}>
        <TeacherStill move={move} />
      </View>
      <Text variant="bodyStrong" align="center">
        {t(move.nameKey)}
      </Text>
      <Text variant="captionStrong" color="accent" align="center">
        {t('guides.learnMove')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: SPACING.sm },
  still: { height: 220, marginBottom: SPACING.xs },
});
