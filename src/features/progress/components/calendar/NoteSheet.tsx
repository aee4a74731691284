import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { usePracticeName } from '@/components/practice/usePracticeName';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, NoteSchema, type PracticeLog } from '@/domain/records/practiceLog';
import { useAppDispatch } from '@/state/hooks';
import { updatePracticeNote } from '@/state/practiceLogs';

type NoteSheetProps = { log: PracticeLog; onClose: () => void };

export function NoteSheet({ log, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getPracticeName = usePracticeName();
  const initialText = log.note ?? '';
  const [text, setText] = useState(initialText);
  const isValid = v.is(NoteSchema, text.trim());

  function saveNote(): void {
    dispatch(updatePracticeNote(log, text));
    onClose();
  }

  return (
    <Sheet
      title={getPracticeName(log)}
      footer={<Button label={t('common.save')} disabled={!isValid} onPress={saveNote} />}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label={t('progress.calendar.noteLabel')}
        value={text}
        error={isValid ? undefined : t('common.textTooLong', { max: MAX_NOTE_LENGTH })}
        onChangeText={setText}
      />
    </Sheet>
  );
}
