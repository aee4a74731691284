import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, type PracticeLog } from '@/domain/records/practiceLog';
import { useAppDispatch } from '@/state/hooks';
import { updatePracticeNote } from '@/state/practiceLogs';
import { SPACING } from '@/theme/metrics';

/** Saves on every change, so that no way of leaving the screen can lose the note. */
export function PracticeNoteField({ log }: { log: PracticeLog }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('player.end.noteLabel')}
        placeholder={t('player.end.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(text) => dispatch(updatePracticeNote(log, text))}
      />
      <Text variant="caption" color="secondaryText">
        {t('player.end.noteHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
