import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/calendar/DateField';
import { useSelectedDate } from '@/components/calendar/useSelectedDate';
import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { useNumberField } from '@/components/forms/useNumberField';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import { TextField } from '@/components/ui/TextField';
import { convertFromKg, getWeightRange, parseWeight } from '@/domain/body/weightUnits';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { useFormatters } from '@/localization/useFormatters';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { saveWeightEntry, selectWeightEntries } from '@/state/weightEntries';

const INPUT_FRACTION_DIGITS = 2;

type WeightSheetProps = { editedEntry?: WeightEntry; onClose: () => void };

export function WeightSheet({ editedEntry, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumberInput } = useFormatters();
  const { formatWeight } = useMeasureFormatters();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { units } = useAppSelector(selectProfile);
  const entries = useAppSelector(selectWeightEntries);
  const { date, today, selectDate } = useSelectedDate(editedEntry?.date);
  const { fieldProps, isDirty, validateText } = useNumberField({
    initialText:
      editedEntry &&
      formatNumberInput(convertFromKg(editedEntry.weightKg, units), INPUT_FRACTION_DIGITS),
    range: getWeightRange(units),
    parseText: (text) => parseWeight(text, units),
  });
  const [pendingWeightKg, setPendingWeightKg] = useState<number | null>(null);
  const conflictingEntry = entries.find(
    (entry) => entry.date === date && entry.id !== editedEntry?.id,
  );
  const isDateEdited = editedEntry !== undefined && date !== editedEntry.date;

  function saveWeight(weightKg: number): void {
    dispatch(saveWeightEntry({ id: editedEntry?.id, date, weightKg }));
    showSnackbar({ message: t('progress.weight.saved') });
    onClose();
  }

  function submitForm(): void {
    // The initial text is rounded, so an unedited field keeps the stored value.
    const weightKg = editedEntry && !isDirty ? editedEntry.weightKg : validateText();
    if (weightKg === null) return;
    if (conflictingEntry) {
      setPendingWeightKg(weightKg);
    } else {
      saveWeight(weightKg);
    }
  }

  return (
    <Sheet
      title={t(editedEntry ? 'progress.weight.edit' : 'progress.weight.add')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      hasUnsavedChanges={isDirty || isDateEdited}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t(`progress.weight.fieldLabel.${units}`)}
        inputMode="decimal"
        {...fieldProps}
      />
      <DateField date={date} today={today} onChange={selectDate} />
      {conflictingEntry && pendingWeightKg !== null && (
        <ConfirmDialog
          title={t('progress.weight.replace.title')}
          message={t('progress.weight.replace.message', {
            date: formatDate(date, 'long'),
            oldWeight: formatWeight(conflictingEntry.weightKg),
            newWeight: formatWeight(pendingWeightKg),
          })}
          confirmLabel={t('progress.weight.replace.confirm')}
          onConfirm={() => saveWeight(pendingWeightKg)}
          onCancel={() => setPendingWeightKg(null)}
        />
      )}
    </Sheet>
  );
}
