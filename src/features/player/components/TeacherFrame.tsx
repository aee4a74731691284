import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Move } from '@/data/moves/move';

/** Gives a picture of the teacher its size and its description. */
export function TeacherFrame({ move, children }: PropsWithChildren<{ move: Move }>): ReactElement {
  const { t } = useTranslation();
  const description = t('player.teacherDescription', { name: t(move.nameKey) });
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
