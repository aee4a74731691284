import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedField } from '@/components/ui/SegmentedField';
import type { SelectOption } from '@/components/ui/selectProps';
import { REST_SEC_OPTIONS, WORK_SEC_OPTIONS } from '@/domain/records/routine';
import type { RoutineDraft } from '@/domain/routines/routineDraft';

type TimersSectionProps = { draft: RoutineDraft; onChange: (draft: RoutineDraft) => void };

export function TimersSection({ draft, onChange }: TimersSectionProps): ReactElement {
  const { t } = useTranslation();

  function createOption<Seconds extends number>(seconds: Seconds): SelectOption<Seconds> {
    return { value: seconds, label: t('programs.seconds', { seconds }) };
  }

  return (
    <Section title={t('routines.timing')}>
      <SegmentedField
        label={t('routines.workSec')}
        options={WORK_SEC_OPTIONS.map(createOption)}
        value={draft.workSec}
        onChange={(workSec) => onChange({ ...draft, workSec })}
      />
      <SegmentedField
        label={t('routines.restSec')}
        options={REST_SEC_OPTIONS.map(createOption)}
        value={draft.restSec}
        onChange={(restSec) => onChange({ ...draft, restSec })}
      />
    </Section>
  );
}
