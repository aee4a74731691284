import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/calendar/DateField';
import { useSelectedDate } from '@/components/calendar/useSelectedDate';
import { useNumberField } from '@/components/forms/useNumberField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSubmitOnce } from '@/components/ui/useSubmitOnce';
import { parseInteger } from '@/domain/numbers/parseNumber';
import { STEP_ENTRY_RANGE } from '@/domain/records/stepEntry';
import type { LocalDate } from '@/domain/time/localDate';

/** An undefined date is today. */
type AddStepsSheetProps = {
  initialDate?: LocalDate;
  onSubmit: (steps: number, date?: LocalDate) => void;
  onClose: () => void;
};

export function AddStepsSheet({
  initialDate,
  onSubmit,
  onClose,
}: AddStepsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { date, today, pastDate, selectDate } = useSelectedDate(initialDate);
  const { fieldProps, isDirty, validateText } = useNumberField({
    range: STEP_ENTRY_RANGE,
    parseText: parseInteger,
  });
  const submitOnce = useSubmitOnce(onClose);

  function submitForm(): void {
    const steps = validateText();
    if (steps !== null) submitOnce(() => onSubmit(steps, pastDate));
  }

  return (
    <Sheet
      title={t('progress.steps.add')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('progress.steps.fieldLabel')}
        inputMode="numeric"
        {...fieldProps}
      />
      <DateField date={date} today={today} onChange={selectDate} />
    </Sheet>
  );
}
